import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { evaluateCalculator } from '../../../calculation/evaluateCalculator';
import {
  getQuantity,
  readField,
  switchFieldUnit,
} from '../../../calculation/fields';
import { getPreferredUnit } from '../../../calculation/units';
import { selectUnitSystem } from '../../../redux/features/preferencesSlice';
import {
  shareValue,
  withdrawValue,
} from '../../../redux/features/sharedValuesSlice';

/** The bracketed method that ends a name, as in "Stroke volume (LVOT)". */
const METHOD_SUFFIX = / \(.*\)$/;

function mapInputs({ inputs }, getValue) {
  return Object.fromEntries(inputs.map(input => [input.key, getValue(input)]));
}

function evaluateFields(calculator, fields) {
  const readings = mapInputs(calculator, input =>
    readField(input, fields[input.key]),
  );
  const values = mapInputs(calculator, ({ key }) => readings[key].value);
  return {
    readings,
    values,
    result: evaluateCalculator(calculator, values),
    isSimulated: Object.values(fields).some(field => field.isSimulated),
  };
}

/** Holds the fields of `calculator`, evaluates them, and shares their values. */
export function useCalculatorForm(calculator) {
  const dispatch = useDispatch();
  const unitSystem = useSelector(selectUnitSystem);
  const { control, getValues, setValue, setFocus } = useForm({
    defaultValues: mapInputs(calculator, input => ({
      text: '',
      unit: getPreferredUnit(input, unitSystem),
    })),
  });
  const fields = useWatch({ control });

  useEffect(() => {
    calculator.inputs.forEach(input => {
      const field = getValues(input.key);
      const unit = getPreferredUnit(input, unitSystem);
      if (unit !== field.unit) {
        setValue(input.key, switchFieldUnit(input, field, unit));
      }
    });
  }, [calculator, unitSystem, getValues, setValue]);

  /** An `entry` with no value withdraws what this calculator shared before. */
  function publishValue(measurementId, entry = {}) {
    const origin = {
      id: calculator.id,
      name: calculator.name.replace(METHOD_SUFFIX, ''),
    };
    dispatch(
      entry.value === undefined
        ? withdrawValue({ measurementId, originId: origin.id })
        : shareValue({ measurementId, origin, ...entry }),
    );
  }

  function publishResult() {
    if (calculator.resultMeasurementId) {
      const { result, isSimulated } = evaluateFields(calculator, getValues());
      publishValue(calculator.resultMeasurementId, {
        value: result.value,
        isSimulated,
      });
    }
  }

  function enterText(input, text, unit) {
    const field = { text, unit };
    setValue(input.key, field);
    publishValue(input.measurementId, {
      value: readField(input, field).value,
      exact: getQuantity(field),
      isSimulated: false,
    });
    publishResult();
  }

  /** An accepted value keeps its origin, so it is not shared again. */
  function acceptOffer(input, offer) {
    setValue(input.key, offer.field);
    publishResult();
  }

  function switchUnit(input, unit) {
    setValue(input.key, switchFieldUnit(input, getValues(input.key), unit));
  }

  function resetFields() {
    calculator.inputs.forEach(input =>
      enterText(input, '', fields[input.key].unit),
    );
  }

  return {
    ...evaluateFields(calculator, fields),
    control,
    setFocus,
    enterText,
    acceptOffer,
    switchUnit,
    resetFields,
  };
}
