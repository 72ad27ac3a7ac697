import { SIGN_IN_LIMITS, type Language } from '@favonio/domain';

import type { Mail } from '../../AccountDependencies';

const { codeLifetimeMinutes } = SIGN_IN_LIMITS;

const MAIL_TEXTS: Record<Language, Record<'subject' | 'introduction' | 'validity' | 'disclaimer', string>> = {
  en: {
    subject: 'Your Favonio sign-in code',
    introduction: 'Your code for signing in to Favonio:',
    validity: `It works once and is valid for ${codeLifetimeMinutes} minutes. Do not share it with anyone.`,
    disclaimer: 'If you did not ask for a code, you can ignore this message.',
  },
  de: {
    subject: 'Dein Anmeldecode für Favonio',
    introduction: 'Dein Code für die Anmeldung bei Favonio:',
    validity: `Er ist einmal verwendbar und ${codeLifetimeMinutes} Minuten gültig. Gib ihn niemandem weiter.`,
    disclaimer: 'Falls du keinen Code angefordert hast, kannst du diese Nachricht ignorieren.',
  },
  fr: {
    subject: 'Votre code de connexion Favonio',
    introduction: 'Votre code pour vous connecter à Favonio :',
    validity: `Il est à usage unique et valable ${codeLifetimeMinutes} minutes. Ne le communiquez à personne.`,
    disclaimer: 'Si vous n’avez pas demandé de code, vous pouvez ignorer ce message.',
  },
  it: {
    subject: 'Il tuo codice di accesso a Favonio',
    introduction: 'Il tuo codice per accedere a Favonio:',
    validity: `Si può usare una sola volta ed è valido per ${codeLifetimeMinutes} minuti. Non comunicarlo a nessuno.`,
    disclaimer: 'Se non hai richiesto un codice, puoi ignorare questo messaggio.',
  },
};

export function createSignInMail(emailAddress: string, code: string, language: Language): Mail {
  const { subject, introduction, validity, disclaimer } = MAIL_TEXTS[language];
  return { to: emailAddress, subject, text: [introduction, code, validity, disclaimer].join('\n\n') };
}
