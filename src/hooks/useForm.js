import {useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';

/** @param parseValues `values => {fields, errors}`. Errors show from the first submit. */
export function useForm(createValues, parseValues) {
  const [initialValues] = useState(createValues);
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputsRef = useRef({});
  const {fields, errors} = parseValues(values);

  function setValue(name, value) {
    setValues(previousValues => ({...previousValues, [name]: value}));
  }

  function getInputProps(name) {
    return {
      value: values[name],
      errorMessage: wasSubmitted ? errors[name] : null,
      onChangeText: text => setValue(name, text),
      ref: input => {
        inputsRef.current[name] = input;
      },
    };
  }

  /** Returns whether the form is valid. Focus scrolls to the first error. */
  function validateForm() {
    const invalidName = Object.keys(errors).find(name => errors[name]);
    setWasSubmitted(true);
    inputsRef.current[invalidName]?.focus();
    return !invalidName;
  }

  return {
    values,
    fields,
    errors,
    hasChanges: !shallowEqual(values, initialValues),
    setValue,
    getInputProps,
    validateForm,
  };
}
