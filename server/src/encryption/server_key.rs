use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use sqlx::PgPool;
use uuid::Uuid;

use super::{DataKey, KeyRing};

/// The owner ID under which the server's own key is wrapped.
pub(super) const SERVER_ID: Uuid = Uuid::nil();

/// Protects data without an owner. It is stored wrapped like a user's key, so hashes survive a master key rotation.
pub struct ServerKey {
    /// Encrypts pending verifications, passkey ceremonies and outgoing mail.
    pub data_key: DataKey,
    lookup_mac: Hmac<Sha256>,
}

impl ServerKey {
    pub async fn load_or_create(pool: &PgPool, key_ring: &KeyRing) -> anyhow::Result<Self> {
        sqlx::query!(
            "INSERT INTO server_state (master_key_id, wrapped_key) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            key_ring.current_id(),
            key_ring.wrap_key(&DataKey::generate(SERVER_ID))?,
        )
        .execute(pool)
        .await?;
        let row = sqlx::query!("SELECT master_key_id, wrapped_key FROM server_state").fetch_one(pool).await?;
        let root_key = key_ring.unwrap_key(SERVER_ID, &row.master_key_id, &row.wrapped_key)?;

        let root_mac = Hmac::<Sha256>::new_from_slice(root_key.expose_bytes())?;
        let derive_key = |label: &str| root_mac.clone().chain_update(label).finalize().into_bytes();
        Ok(Self {
            data_key: DataKey::new(SERVER_ID, derive_key("encryption").into()),
            lookup_mac: Hmac::new_from_slice(&derive_key("lookup"))?,
        })
    }

    /// Returns an HMAC that finds `value` in a table without revealing it. `domain` separates the kinds of value.
    pub fn hash(&self, domain: &str, value: impl AsRef<[u8]>) -> Vec<u8> {
        let mac = self.lookup_mac.clone().chain_update(domain).chain_update([0]).chain_update(value);
        mac.finalize().into_bytes().to_vec()
    }
}
