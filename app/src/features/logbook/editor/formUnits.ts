import { getUnitSymbol, type UnitSystem } from '@sumbi/core/dives/units';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { NUMBER_QUANTITIES, type NumberName } from './numberInput';

/** The units of the open draft. */
export const FormUnitsContext = createContext<UnitSystem>('metric');

const SIGNED_NAMES: NumberName[] = ['waterTempC', 'lat', 'lng'];

export const MAX_NUMBER_LENGTH = 12;

export function getKeyboardType(name: NumberName): KeyboardTypeOptions {
  if (name === 'bottomMin') return 'number-pad';
  if (!SIGNED_NAMES.includes(name)) return 'decimal-pad';
  // The decimal pads have no minus key.
  return Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
}

export function useUnitLabel(name: NumberName): string {
  const { t } = useTranslation('logbook');
  const units = useContext(FormUnitsContext);
  const quantity = NUMBER_QUANTITIES[name];
  if (quantity) return getUnitSymbol(quantity, units);
  if (name === 'bottomMin') return t('minuteUnit');
  return name === 'lat' || name === 'lng' ? '°' : '%';
}
