use super::*;

pub const JPEG: &[u8] = b"\xFF\xD8\xFF\xE0 JFIF marker-pixels \xFF\xD9";

impl TestApp {
    /// Runs `interruption` between the object store's `put` and the completion of an upload to `path`.
    pub async fn interrupt_upload<T>(
        &self,
        client: &Client,
        path: &str,
        interruption: impl Future<Output = T>,
    ) -> (Response, T) {
        let initial_count = self.object_store.object_count();
        let put_guard = self.object_store.put_lock.lock().await;
        tokio::join!(client.put_file(path, JPEG), async {
            wait_until(async || self.object_store.object_count() > initial_count).await;
            let output = interruption.await;
            drop(put_guard);
            output
        })
    }
}

impl Phone {
    /// Pushes a photo record, and returns it with the path of an upload target for `JPEG`.
    pub async fn prepare_upload(&self) -> (Value, String) {
        let photo = self.push_record("photo", json!({})).await;
        let path = get_photo_path(self.create_upload_target(&photo, JPEG.len()).await);
        (photo, path)
    }

    /// Returns the photo record and the path of its file.
    pub async fn upload_photo(&self) -> (Value, String) {
        let (photo, path) = self.prepare_upload().await;
        self.put_file(&path, JPEG).await.assert_success();
        (photo, path)
    }
}

impl Client {
    pub async fn create_upload_target(&self, photo: &Value, size_bytes: usize) -> Response {
        self.post("/photos", json!({ "photoId": photo["id"], "sizeBytes": size_bytes })).await
    }

    pub async fn put_file(&self, path: &str, bytes: &[u8]) -> Response {
        send_request(self.build_request(Method::PUT, path).body(bytes.to_vec())).await
    }
}

pub fn get_photo_path(upload_target: Response) -> String {
    format!("/photos/{}", get_string(&upload_target.into_json()["key"]))
}
