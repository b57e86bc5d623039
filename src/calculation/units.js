import { reducePrecision } from './rounding';

export const MM_PER_CM = 10;
export const CM_PER_M = 100;
export const MS_PER_S = 1000;
export const ML_PER_L = 1000;

/** The size of each unit in the smallest listed unit of its dimension. */
const CONVERSION_TABLE = [
  { mm: 1, cm: 10, in: 25.4, m: 1000 },
  { 'mm/m²': 1, 'cm/m²': 10 },
  { 'mm²': 1, 'cm²': 100 },
  { lb: 1, kg: 1 / 0.45359237 },
  { 'cm/s': 1, 'm/s': 100 },
  { mmHg: 1, kPa: 1 / 0.133322387415 },
  { ms: 1, s: 1000 },
];

/**
 * The units that a picker offers, and the unit of the alternative unit system.
 * Keyed by base unit, or by `quantity` for a length that is not a cardiac one.
 */
const UNIT_CHOICES = {
  cm: { units: ['cm', 'mm'], alternativeUnit: 'mm' },
  mm: { units: ['cm', 'mm'] },
  'cm/m²': { units: ['cm/m²', 'mm/m²'], alternativeUnit: 'mm/m²' },
  'cm²': { units: ['cm²', 'mm²'] },
  kg: { units: ['kg', 'lb'], alternativeUnit: 'lb' },
  'm/s': { units: ['m/s', 'cm/s'], alternativeUnit: 'cm/s' },
  'cm/s': { units: ['m/s', 'cm/s'] },
  mmHg: { units: ['mmHg', 'kPa'] },
  ms: { units: ['ms', 's'] },
  bodyHeight: { units: ['cm', 'm', 'in'], alternativeUnit: 'in' },
  velocityTimeIntegral: { units: ['cm', 'm'] },
};

/** Returns the number of `toUnit` in one `fromUnit`. */
function getConversionFactor(fromUnit, toUnit) {
  if (fromUnit === toUnit) {
    return 1;
  }
  const sizes = CONVERSION_TABLE.find(row => fromUnit in row && toUnit in row);
  if (!sizes) {
    throw new RangeError(`No conversion from "${fromUnit}" to "${toUnit}"`);
  }
  return sizes[fromUnit] / sizes[toUnit];
}

export function convertUnit(value, fromUnit, toUnit) {
  return reducePrecision(value * getConversionFactor(fromUnit, toUnit));
}

/** Returns the decimals in `toUnit` that match `decimals` in `fromUnit`. */
export function convertDecimals(decimals, fromUnit, toUnit) {
  const shift = Math.round(Math.log10(getConversionFactor(fromUnit, toUnit)));
  return Math.max(0, decimals - shift);
}

/** True if the conversion only moves the decimal point, as cm to mm does. */
export function isDecimalConversion(fromUnit, toUnit) {
  const exponent = Math.log10(getConversionFactor(fromUnit, toUnit));
  return Number.isInteger(reducePrecision(exponent));
}

export function getUnitOptions({ baseUnit, quantity = baseUnit }) {
  return UNIT_CHOICES[quantity]?.units ?? [baseUnit];
}

/** `unitSystem` is 'metric' or 'alternative'. */
export function getPreferredUnit(
  { baseUnit, quantity = baseUnit },
  unitSystem,
) {
  const alternativeUnit = UNIT_CHOICES[quantity]?.alternativeUnit ?? baseUnit;
  return unitSystem === 'alternative' ? alternativeUnit : baseUnit;
}
