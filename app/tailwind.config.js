const path = require('node:path');
const { lightColors, radii } = require('./src/config/tokens');

module.exports = {
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: [
    path
      .join(__dirname, 'src/{components,features,providers,screens}/**/!(*.test).{ts,tsx}')
      .replaceAll(path.sep, '/'),
  ],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(lightColors).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
