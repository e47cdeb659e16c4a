//! Storage for encrypted photo files.

mod s3;

use async_trait::async_trait;
use uuid::Uuid;

pub use self::s3::S3ObjectStore;

#[async_trait]
pub trait ObjectStore: Send + Sync {
    async fn put(&self, key: Uuid, bytes: Vec<u8>) -> anyhow::Result<()>;

    /// Returns `None` if no object has this key.
    async fn get(&self, key: Uuid) -> anyhow::Result<Option<Vec<u8>>>;

    /// Succeeds also if no object has this key.
    async fn delete(&self, key: Uuid) -> anyhow::Result<()>;
}
