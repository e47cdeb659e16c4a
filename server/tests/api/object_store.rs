#[path = "../../dev/directory_store.rs"]
mod directory_store;

use std::path::Path;

use etappe_server::object_store::ObjectStore;

use crate::support::*;

pub async fn assert_object_store_contract(store: &dyn ObjectStore) {
    let key = Uuid::new_v4();

    store.put(key, b"first".to_vec()).await.unwrap();
    store.put(key, b"second".to_vec()).await.unwrap();
    assert_eq!(store.get(key).await.unwrap().unwrap(), b"second", "get after overwriting");

    store.delete(key).await.unwrap();
    assert_eq!(store.get(key).await.unwrap(), None, "get after delete");
    store.delete(key).await.expect("delete of a missing key");
}

#[tokio::test]
async fn directory_store_meets_contract() {
    let directory = Path::new(env!("CARGO_TARGET_TMPDIR")).join("objects");

    assert_object_store_contract(&directory_store::DirectoryStore::create(directory).unwrap()).await;
}

#[tokio::test]
async fn fake_store_meets_contract() {
    assert_object_store_contract(&FakeObjectStore::default()).await;
}
