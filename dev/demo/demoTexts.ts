import type { Language } from '@/i18n/languages';

export interface DemoTexts {
  medicationName: string;
  /** In the order of `DOSE_START_WEEKS`. */
  doses: string[];
  practiceName: string;
  appointmentNote: string;
  weightNotes: string[];
  injectionNotes: string[];
  checkInNotes: string[];
  openQuestions: string[];
  answeredQuestions: { text: string; answer: string }[];
}

export const DEMO_TEXTS: Record<Language, DemoTexts> = {
  de: {
    medicationName: 'Semaglutid',
    doses: ['0,25 mg', '0,5 mg', '1 mg', '1,7 mg', '2,4 mg'],
    practiceName: 'Praxis am Park',
    appointmentNote: 'Versichertenkarte mitnehmen',
    weightNotes: ['Nach dem Urlaub', 'Andere Waage', 'Nach dem Sport', 'Gestern spät gegessen'],
    injectionNotes: ['Neuer Pen', 'Hat kurz gebrannt', 'Unterwegs gespritzt'],
    checkInNotes: [
      'Langer Spaziergang am Fluss.',
      'Schlecht geschlafen.',
      'Geburtstagsfeier, kleine Portion hat gereicht.',
      'Viel los auf der Arbeit, zu wenig getrunken.',
      'Die alte Jeans passt wieder.',
    ],
    openQuestions: [
      'Wie nehme ich den Pen auf eine Flugreise mit?',
      'Was kann ich gegen die Übelkeit am Tag nach der Injektion tun?',
      'Wann steht die nächste Blutabnahme an?',
    ],
    answeredQuestions: [
      { text: 'Wie bekomme ich ein Folgerezept?', answer: 'Zwei Tage vorher in der Praxis anrufen.' },
      { text: 'Wohin mit den gebrauchten Nadeln?', answer: 'Behälter gibt es am Empfang.' },
      { text: 'Gibt es eine Ernährungsberatung?', answer: 'Ja, donnerstags. Termin am Empfang ausmachen.' },
      { text: 'Bekomme ich eine Kopie meiner Laborwerte?', answer: 'Kommt per Post.' },
      { text: 'Wer vertritt die Praxis im Urlaub?', answer: 'Steht auf dem Aushang an der Tür.' },
    ],
  },
  en: {
    medicationName: 'Semaglutide',
    doses: ['0.25 mg', '0.5 mg', '1 mg', '1.7 mg', '2.4 mg'],
    practiceName: 'Parkside Practice',
    appointmentNote: 'Bring the insurance card',
    weightNotes: ['After the holiday', 'Different scale', 'After exercise', 'Late dinner yesterday'],
    injectionNotes: ['New pen', 'Stung briefly', 'Injected while travelling'],
    checkInNotes: [
      'Long walk by the river.',
      'Slept badly.',
      'Birthday party, a small portion was enough.',
      'Busy day at work, did not drink enough.',
      'My old jeans fit again.',
    ],
    openQuestions: [
      'How do I take the pen on a flight?',
      'What can I do about the nausea on the day after the injection?',
      'When is my next blood test?',
    ],
    answeredQuestions: [
      { text: 'How do I get a repeat prescription?', answer: 'Call the practice two days ahead.' },
      { text: 'Where do used needles go?', answer: 'Reception hands out containers.' },
      { text: 'Is there nutrition counselling?', answer: 'Yes, on Thursdays. Book at reception.' },
      { text: 'Can I have a copy of my lab results?', answer: 'It comes by post.' },
      { text: 'Who covers for the practice during holidays?', answer: 'See the notice on the door.' },
    ],
  },
};
