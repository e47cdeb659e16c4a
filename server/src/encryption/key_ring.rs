use std::collections::HashMap;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use base64::prelude::{BASE64_STANDARD, Engine};
use uuid::Uuid;

use super::data_key::{DataKey, KEY_LENGTH};

const DATA_KEY_ENTITY: &str = "data_key";

/// The master keys, parsed from `id:base64,id:base64`. The first wraps data keys; all of them unwrap.
pub struct KeyRing {
    current_id: String,
    keys_by_id: HashMap<String, DataKey>,
}

impl KeyRing {
    pub(crate) fn current_id(&self) -> &str {
        &self.current_id
    }

    /// Encrypts `key` with the master key of `current_id`.
    pub(crate) fn wrap_key(&self, key: &DataKey) -> anyhow::Result<Vec<u8>> {
        self.get_master_key(&self.current_id)?.encrypt_bytes(DATA_KEY_ENTITY, key.owner_id(), key.expose_bytes())
    }

    pub(crate) fn unwrap_key(
        &self,
        owner_id: Uuid,
        master_key_id: &str,
        wrapped_key: &[u8],
    ) -> anyhow::Result<DataKey> {
        let bytes = self.get_master_key(master_key_id)?.decrypt_bytes(DATA_KEY_ENTITY, owner_id, wrapped_key);
        let bytes = bytes.with_context(|| format!("MASTER_KEYS: key {master_key_id:?} does not match the database"))?;
        Ok(DataKey::new(owner_id, bytes.as_slice().try_into()?))
    }

    fn get_master_key(&self, id: &str) -> anyhow::Result<&DataKey> {
        self.keys_by_id.get(id).with_context(|| format!("MASTER_KEYS: key {id:?} is in use but not configured"))
    }
}

impl FromStr for KeyRing {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let entries = text.split(',').map(parse_entry).collect::<anyhow::Result<Vec<_>>>()?;
        let entry_count = entries.len();
        let key_ring = Self { current_id: entries[0].0.clone(), keys_by_id: entries.into_iter().collect() };
        ensure!(key_ring.keys_by_id.len() == entry_count, "key IDs must be unique");
        Ok(key_ring)
    }
}

fn parse_entry(entry: &str) -> anyhow::Result<(String, DataKey)> {
    let (id, encoded_key) = entry.trim().split_once(':').context("each key must have the form id:base64")?;
    let bytes = BASE64_STANDARD.decode(encoded_key).map_err(|_| anyhow!("key {id:?} must be base64"))?;
    ensure!(bytes.len() == KEY_LENGTH, "key {id:?} must be {KEY_LENGTH} bytes, got {}", bytes.len());
    Ok((id.to_owned(), DataKey::new(Uuid::nil(), bytes.as_slice().try_into()?)))
}
