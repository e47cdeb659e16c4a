use std::collections::HashMap;
use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, AtomicUsize, Ordering};

use anyhow::ensure;
use async_trait::async_trait;
use etappe_server::mail::{Mail, Mailer};
use etappe_server::object_store::ObjectStore;
use uuid::Uuid;

#[derive(Default)]
pub struct FakeMailer {
    pub mails: Mutex<Vec<Mail>>,
    pub outage: Outage,
}

#[derive(Default)]
pub struct FakeObjectStore {
    pub objects: Mutex<HashMap<Uuid, Vec<u8>>>,
    pub outage: Outage,
    /// While a test holds this lock, `put` stores its object but does not return.
    pub put_lock: tokio::sync::Mutex<()>,
}

#[derive(Default)]
pub struct Outage {
    is_active: AtomicBool,
    failure_count: AtomicUsize,
}

impl Outage {
    pub fn start(&self) {
        self.is_active.store(true, Ordering::SeqCst);
    }

    pub fn end(&self) {
        self.is_active.store(false, Ordering::SeqCst);
    }

    pub fn failure_count(&self) -> usize {
        self.failure_count.load(Ordering::SeqCst)
    }

    fn fail_if_active(&self) -> anyhow::Result<()> {
        let is_active = self.is_active.load(Ordering::SeqCst);
        self.failure_count.fetch_add(usize::from(is_active), Ordering::SeqCst);
        ensure!(!is_active, "simulated outage");
        Ok(())
    }
}

impl FakeObjectStore {
    pub fn object_count(&self) -> usize {
        self.objects.lock().unwrap().len()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, mail: &Mail) -> anyhow::Result<()> {
        self.outage.fail_if_active()?;
        self.mails.lock().unwrap().push(mail.clone());
        Ok(())
    }
}

#[async_trait]
impl ObjectStore for FakeObjectStore {
    async fn put(&self, key: Uuid, bytes: Vec<u8>) -> anyhow::Result<()> {
        self.outage.fail_if_active()?;
        self.objects.lock().unwrap().insert(key, bytes);
        drop(self.put_lock.lock().await);
        Ok(())
    }

    async fn get(&self, key: Uuid) -> anyhow::Result<Option<Vec<u8>>> {
        self.outage.fail_if_active()?;
        Ok(self.objects.lock().unwrap().get(&key).cloned())
    }

    async fn delete(&self, key: Uuid) -> anyhow::Result<()> {
        self.outage.fail_if_active()?;
        self.objects.lock().unwrap().remove(&key);
        Ok(())
    }
}
