use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

use super::membership::Membership;
use crate::error::ApiResult;
use crate::state::AppState;

pub const INVITE_CODE_ENTITY: &str = "invite_code";
const CODE_LENGTH: usize = 8;
/// Without the look-alikes 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
const ALPHABET: &[u8] = b"34679ACDEFGHJKMNPQRTWXY";

#[derive(Deserialize, Serialize)]
pub struct InviteCode(String);

impl InviteCode {
    pub fn generate() -> Self {
        Self((0..CODE_LENGTH).map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())])).collect())
    }

    /// Ignores case and separators.
    pub fn from_input(text: &str) -> Self {
        Self(text.chars().filter(|character| character.is_alphanumeric()).collect::<String>().to_ascii_uppercase())
    }

    pub fn hash(&self, state: &AppState) -> Vec<u8> {
        state.server_key.hash(INVITE_CODE_ENTITY, &self.0)
    }
}

pub async fn replace_invite_code(
    state: &AppState,
    transaction: &mut PgConnection,
    owner: &Membership,
) -> ApiResult<()> {
    let code = InviteCode::generate();
    sqlx::query!(
        "UPDATE groups SET invite_code_hash = $2, invite_code_ciphertext = $3 WHERE id = $1",
        owner.group_id,
        code.hash(state),
        owner.group_key.encrypt(INVITE_CODE_ENTITY, owner.group_id, &code)?,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
