import type { Catalog } from '../en';

export const validationCatalog: Catalog['validation'] = {
  invalid: 'Bitte prüfe diese Eingabe.',
  required: 'Bitte fülle dieses Feld aus.',
  selectionRequired: 'Bitte wähle etwas aus.',
  confirmationRequired: 'Bitte bestätige das, um fortzufahren.',
  tooLong: 'Höchstens {{maxLength}} Zeichen sind möglich.',
  invalidCharacter: 'Der Text enthält ein beschädigtes Zeichen. Bitte entferne es.',
  weightOutOfRange: 'Gib ein Gewicht zwischen {{min}} und {{max}}\u00A0{{unit}} ein.',
  futureTime: 'Dieser Zeitpunkt liegt in der Zukunft.',
  dateTooEarly: 'Wähle ein Datum ab dem Jahr 2000.',
  invalidEmail: 'Gib eine gültige E-Mail-Adresse ein.',
  passwordTooShort: 'Verwende mindestens {{minLength}} Zeichen.',
  invalidCode: 'Gib die 6 Ziffern aus der E-Mail ein.',
  invalidInviteCode: 'Gib die 8 Zeichen des Einladungscodes ein.',
};
