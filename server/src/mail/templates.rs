//! Mail to users. No text mentions a therapy or a diary, because others can see an inbox.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{EmailAddress, Mail};

/// The language of the account's mail.
#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "language", rename_all = "lowercase")]
pub enum Language {
    De,
    En,
}

#[derive(Clone, Copy)]
pub enum CredentialChange {
    PasswordChanged,
    EmailChanged,
    PasskeyAdded,
    PasskeyRemoved,
}

#[derive(Clone, Copy)]
pub enum Template<'a> {
    Code { code: &'a str, lifetime_minutes: i32 },
    AccountExists,
    AccountMissing,
    CredentialChanged(CredentialChange),
}

impl Template<'_> {
    pub fn render(self, recipient: &EmailAddress, language: Language) -> Mail {
        let (subject, text) = match language {
            Language::De => self.render_german(),
            Language::En => self.render_english(),
        };
        Mail { to: recipient.to_string(), subject: subject.to_owned(), text }
    }

    fn render_english(self) -> (&'static str, String) {
        const IGNORE_HINT: &str = "If this wasn’t you, you can ignore this e-mail.";
        let (subject, body) = match self {
            Self::Code { code, lifetime_minutes } => (
                "Your Etappe code",
                format!(
                    "Enter this code in the app:\n\n{code}\n\n\
                     It is valid for {lifetime_minutes} minutes. Don’t share it with anyone. {IGNORE_HINT}"
                ),
            ),
            Self::AccountExists => (
                "Your Etappe request",
                format!(
                    "This address already has an account, so we haven’t sent a code. Sign in with it, or reset \
                     your password in the app.\n\n{IGNORE_HINT}"
                ),
            ),
            Self::AccountMissing => (
                "Your Etappe request",
                format!(
                    "Someone asked to reset the password for this address, but it has no account. Perhaps you \
                     signed up with another address.\n\n{IGNORE_HINT}"
                ),
            ),
            Self::CredentialChanged(change) => {
                let summary = match change {
                    CredentialChange::PasswordChanged => "Your password was changed.",
                    CredentialChange::EmailChanged => "Your account now uses a different e-mail address.",
                    CredentialChange::PasskeyAdded => "A passkey was added to your account.",
                    CredentialChange::PasskeyRemoved => "A passkey was removed from your account.",
                };
                let instruction = match change {
                    CredentialChange::EmailChanged => "reply to this e-mail right away",
                    _ => "reset your password in the app, then check your passkeys in Settings",
                };
                (
                    "Your Etappe sign-in details changed",
                    format!("{summary} All other phones were signed out.\n\nIf this wasn’t you, {instruction}."),
                )
            }
        };
        (subject, format!("Hello,\n\n{body}\n\nBest wishes\nEtappe\n"))
    }

    fn render_german(self) -> (&'static str, String) {
        const IGNORE_HINT: &str = "Wenn du das nicht warst, kannst du diese E-Mail ignorieren.";
        let (subject, body) = match self {
            Self::Code { code, lifetime_minutes } => (
                "Dein Code für Etappe",
                format!(
                    "gib diesen Code in der App ein:\n\n{code}\n\n\
                     Er ist {lifetime_minutes} Minuten gültig. Gib ihn nicht weiter. {IGNORE_HINT}"
                ),
            ),
            Self::AccountExists => (
                "Deine Anfrage bei Etappe",
                format!(
                    "zu dieser Adresse gibt es schon ein Konto, deshalb bekommst du keinen Code. Melde dich damit \
                     an oder setze in der App dein Passwort zurück.\n\n{IGNORE_HINT}"
                ),
            ),
            Self::AccountMissing => (
                "Deine Anfrage bei Etappe",
                format!(
                    "jemand wollte das Passwort für diese Adresse zurücksetzen, aber zu ihr gibt es kein Konto. \
                     Vielleicht hast du dich mit einer anderen Adresse registriert.\n\n{IGNORE_HINT}"
                ),
            ),
            Self::CredentialChanged(change) => {
                let summary = match change {
                    CredentialChange::PasswordChanged => "dein Passwort wurde geändert.",
                    CredentialChange::EmailChanged => "dein Konto nutzt jetzt eine andere E-Mail-Adresse.",
                    CredentialChange::PasskeyAdded => "deinem Konto wurde ein Passkey hinzugefügt.",
                    CredentialChange::PasskeyRemoved => "aus deinem Konto wurde ein Passkey entfernt.",
                };
                let instruction = match change {
                    CredentialChange::EmailChanged => "antworte bitte gleich auf diese E-Mail",
                    _ => "setze in der App dein Passwort zurück und prüfe dann in den Einstellungen deine Passkeys",
                };
                (
                    "Deine Anmeldedaten für Etappe wurden geändert",
                    format!(
                        "{summary} Alle anderen Handys wurden abgemeldet.\n\nWenn du das nicht warst, {instruction}."
                    ),
                )
            }
        };
        (subject, format!("Hallo,\n\n{body}\n\nViele Grüße\nEtappe\n"))
    }
}
