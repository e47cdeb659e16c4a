use std::io::{self, ErrorKind};
use std::path::PathBuf;

use async_trait::async_trait;
use etappe_server::object_store::ObjectStore;
use tokio::fs;
use uuid::Uuid;

/// Stands in for S3 with one file per object.
pub struct DirectoryStore(PathBuf);

impl DirectoryStore {
    pub fn create(directory: PathBuf) -> io::Result<Self> {
        std::fs::create_dir_all(&directory)?;
        Ok(Self(directory))
    }

    fn get_path(&self, key: Uuid) -> PathBuf {
        self.0.join(key.to_string())
    }
}

#[async_trait]
impl ObjectStore for DirectoryStore {
    async fn put(&self, key: Uuid, bytes: Vec<u8>) -> anyhow::Result<()> {
        Ok(fs::write(self.get_path(key), bytes).await?)
    }

    async fn get(&self, key: Uuid) -> anyhow::Result<Option<Vec<u8>>> {
        Ok(ignore_not_found(fs::read(self.get_path(key)).await)?)
    }

    async fn delete(&self, key: Uuid) -> anyhow::Result<()> {
        ignore_not_found(fs::remove_file(self.get_path(key)).await)?;
        Ok(())
    }
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}
