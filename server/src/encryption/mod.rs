//! Encryption at rest: a master key wraps one data key per user, per group and for the server itself.

mod data_key;
mod key_ring;
mod rotation;
mod server_key;

pub(crate) use self::data_key::DataKey;
pub use self::key_ring::KeyRing;
pub use self::rotation::rotate_master_key;
pub(crate) use self::server_key::ServerKey;
