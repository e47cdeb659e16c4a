use anyhow::{Context, anyhow, bail};
use chacha20poly1305::aead::{Aead, KeyInit, Payload};
use chacha20poly1305::{XChaCha20Poly1305, XNonce};
use secrecy::{ExposeSecret, SecretBox};
use serde::Serialize;
use serde::de::DeserializeOwned;
use uuid::Uuid;

pub const KEY_LENGTH: usize = 32;
const NONCE_LENGTH: usize = 24;
const FORMAT_VERSION: u8 = 1;

/// An XChaCha20-Poly1305 key of one owner.
///
/// A ciphertext is `version || nonce || encrypted bytes || tag`. The version, entity, owner ID and row ID
/// are associated data, so a ciphertext that is copied to another row or column fails to decrypt.
pub struct DataKey {
    owner_id: Uuid,
    bytes: SecretBox<[u8; KEY_LENGTH]>,
}

impl DataKey {
    pub fn generate(owner_id: Uuid) -> Self {
        Self::new(owner_id, rand::random())
    }

    pub(super) fn new(owner_id: Uuid, bytes: [u8; KEY_LENGTH]) -> Self {
        Self { owner_id, bytes: SecretBox::new(Box::new(bytes)) }
    }

    pub(super) fn owner_id(&self) -> Uuid {
        self.owner_id
    }

    pub(super) fn expose_bytes(&self) -> &[u8; KEY_LENGTH] {
        self.bytes.expose_secret()
    }

    pub fn encrypt(&self, entity: &str, row_id: Uuid, value: &(impl Serialize + ?Sized)) -> anyhow::Result<Vec<u8>> {
        self.encrypt_bytes(entity, row_id, &serde_json::to_vec(value)?)
    }

    pub fn decrypt<T: DeserializeOwned>(&self, entity: &str, row_id: Uuid, ciphertext: &[u8]) -> anyhow::Result<T> {
        let plaintext = self.decrypt_bytes(entity, row_id, ciphertext)?;
        // serde's message is dropped because it can quote the plaintext.
        serde_json::from_slice(&plaintext).map_err(|_| anyhow!("{entity} {row_id} has an unexpected JSON structure"))
    }

    pub fn encrypt_bytes(&self, entity: &str, row_id: Uuid, plaintext: &[u8]) -> anyhow::Result<Vec<u8>> {
        let nonce: [u8; NONCE_LENGTH] = rand::random();
        let payload = Payload { msg: plaintext, aad: &self.build_associated_data(entity, row_id) };
        let encrypted = self.create_cipher().encrypt(&XNonce::from(nonce), payload);
        let encrypted = encrypted.map_err(|_| anyhow!("cannot encrypt {entity} {row_id}"))?;
        Ok([&[FORMAT_VERSION], nonce.as_slice(), &encrypted].concat())
    }

    pub fn decrypt_bytes(&self, entity: &str, row_id: Uuid, ciphertext: &[u8]) -> anyhow::Result<Vec<u8>> {
        let [FORMAT_VERSION, body @ ..] = ciphertext else {
            bail!("{entity} {row_id} has an unknown ciphertext format");
        };
        let (nonce, encrypted) =
            body.split_first_chunk::<NONCE_LENGTH>().with_context(|| format!("{entity} {row_id} is truncated"))?;
        let payload = Payload { msg: encrypted, aad: &self.build_associated_data(entity, row_id) };
        let plaintext = self.create_cipher().decrypt(&XNonce::from(*nonce), payload);
        plaintext.map_err(|_| anyhow!("cannot decrypt {entity} {row_id}: wrong key or modified ciphertext"))
    }

    fn create_cipher(&self) -> XChaCha20Poly1305 {
        XChaCha20Poly1305::new(self.expose_bytes().into())
    }

    fn build_associated_data(&self, entity: &str, row_id: Uuid) -> Vec<u8> {
        [[FORMAT_VERSION].as_slice(), self.owner_id.as_bytes(), row_id.as_bytes(), entity.as_bytes()].concat()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const OWNER_ID: Uuid = Uuid::from_u128(1);
    const ROW_ID: Uuid = Uuid::from_u128(2);
    const OTHER_ID: Uuid = Uuid::from_u128(3);

    fn create_key(owner_id: Uuid) -> DataKey {
        DataKey::new(owner_id, [7; KEY_LENGTH])
    }

    fn encrypt_note() -> Vec<u8> {
        create_key(OWNER_ID).encrypt_bytes("note", ROW_ID, b"text").unwrap()
    }

    #[test]
    fn decrypt_restores_plaintext() {
        assert_eq!(create_key(OWNER_ID).decrypt_bytes("note", ROW_ID, &encrypt_note()).unwrap(), b"text");
    }

    #[test]
    fn encrypt_uses_fresh_nonce() {
        assert_ne!(encrypt_note(), encrypt_note());
    }

    #[test]
    fn decrypt_rejects_other_entity_row_or_owner() {
        assert!(create_key(OWNER_ID).decrypt_bytes("name", ROW_ID, &encrypt_note()).is_err());
        assert!(create_key(OWNER_ID).decrypt_bytes("note", OTHER_ID, &encrypt_note()).is_err());
        assert!(create_key(OTHER_ID).decrypt_bytes("note", ROW_ID, &encrypt_note()).is_err());
    }

    #[test]
    fn decrypt_rejects_truncated_ciphertext() {
        assert!(create_key(OWNER_ID).decrypt_bytes("note", ROW_ID, &encrypt_note()[..10]).is_err());
    }
}
