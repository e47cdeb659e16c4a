export const validationCatalog = {
  invalid: 'Please check this entry.',
  required: 'Please fill in this field.',
  selectionRequired: 'Please choose one.',
  confirmationRequired: 'Please confirm this to continue.',
  tooLong: 'Use at most {{maxLength}} characters.',
  invalidCharacter: 'The text contains a damaged character. Please remove it.',
  weightOutOfRange: 'Enter a weight between {{min}} and {{max}} {{unit}}.',
  futureTime: 'That time is in the future.',
  dateTooEarly: 'Choose a date in the year 2000 or later.',
  invalidEmail: 'Enter a valid e-mail address.',
  passwordTooShort: 'Use at least {{minLength}} characters.',
  invalidCode: 'Enter the 6 digits from the e-mail.',
};
