import type { Catalog } from '../en';

export const onboardingCatalog: Catalog['onboarding'] = {
  progress: 'Schritt {{step}} von {{stepCount}}',
  finish: 'Tagebuch starten',
  leave: {
    title: 'Später einrichten?',
    message: 'Dein Konto bleibt bestehen. Du kannst dich jederzeit anmelden und weitermachen.',
    confirm: 'Abmelden',
  },
  consent: {
    title: 'Bevor es losgeht',
    message: 'In deinem Tagebuch stehen Gesundheitsdaten. Deshalb fragen wir zuerst.',
    disclaimer: 'Ich habe verstanden, dass Etappe keinen ärztlichen Rat gibt.',
    storage:
      'Deine Einträge liegen auf diesem Handy und verschlüsselt auf unseren Servern in Deutschland. Die Schlüssel verwaltet der Server. Du kannst deine Einwilligung jederzeit widerrufen, indem du dein Konto löschst.',
    consent:
      'Ich bin mindestens 18 und willige ein, dass meine Gesundheitsdaten für dieses Tagebuch gespeichert und verarbeitet werden.',
    privacyNotice: 'Datenschutzerklärung lesen',
  },
  profile: { title: 'Über dich', message: 'Das alles kannst du später in den Einstellungen ändern.' },
  medication: { title: 'Dein Medikament', message: 'Trag ein, was dir deine Praxis verordnet hat.' },
  reminder: {
    title: 'Eine sanfte Erinnerung',
    message: 'Dein Handy fragt gleich, ob du Mitteilungen erlaubst.',
  },
};
