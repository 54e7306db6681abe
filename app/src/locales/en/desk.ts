export const desk = {
  title: 'Front desk',
};
