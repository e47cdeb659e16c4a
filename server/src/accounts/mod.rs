//! Sign-up, sign-in, credentials, auth sessions and deletion.
//!
//! No response of a public route reveals whether an address has an account, because having one discloses a therapy.

mod access_token;
mod account;
mod app_identity;
mod authentication;
mod ceremony;
mod consent;
mod credential_change;
mod deletion;
mod email_change;
mod export;
mod passkeys;
mod password;
mod password_change;
mod password_reset;
mod reauthentication;
mod refresh_token;
mod sessions;
mod sign_in;
mod sign_up;
mod users;
mod verification;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub(crate) use self::access_token::AccessClaims;
pub use self::access_token::TokenKeys;
pub use self::app_identity::{AppIdentity, CertificateFingerprint, create_webauthn};
pub(crate) use self::authentication::{ConsentingUser, CurrentUser, authenticate};
pub use self::deletion::{delete_user, find_user_id};
pub(crate) use self::users::lock_user;
use crate::state::AppState;

pub(crate) fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up::start_sign_up))
        .routes(routes!(sign_up::start_sign_up_passkey))
        .routes(routes!(sign_up::confirm_sign_up))
        .routes(routes!(sign_in::sign_in_with_password))
        .routes(routes!(sign_in::start_passkey_authentication))
        .routes(routes!(sign_in::sign_in_with_passkey))
        .routes(routes!(refresh_token::refresh_tokens))
        .routes(routes!(password_reset::start_password_reset))
        .routes(routes!(password_reset::confirm_password_reset))
        .routes(routes!(sessions::sign_out))
        .routes(routes!(sessions::list_auth_sessions))
        .routes(routes!(sessions::revoke_auth_session))
        .routes(routes!(account::get_account, deletion::delete_account))
        .routes(routes!(consent::record_consent))
        .routes(routes!(export::export_account))
        .routes(routes!(password_change::change_password))
        .routes(routes!(email_change::start_email_change))
        .routes(routes!(email_change::confirm_email_change))
        .routes(routes!(passkeys::list_passkeys, passkeys::add_passkey))
        .routes(routes!(passkeys::start_passkey_registration))
        .routes(routes!(passkeys::remove_passkey))
        .routes(routes!(app_identity::get_apple_association))
        .routes(routes!(app_identity::get_android_asset_links))
}
