use std::time::Duration;

use async_trait::async_trait;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    BehaviorVersion, Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use url::Url;
use uuid::Uuid;

use super::ObjectStore;
use crate::config::{read_optional_variable, read_variable};

const OPERATION_TIMEOUT: Duration = Duration::from_secs(10);

pub struct S3ObjectStore {
    client: aws_sdk_s3::Client,
    bucket: String,
}

impl S3ObjectStore {
    /// Configures the client explicitly: the SDK's default chain would query the instance metadata address.
    pub fn from_environment() -> anyhow::Result<Self> {
        let endpoint: Url = read_variable("S3_ENDPOINT")?;
        let access_key_id: String = read_variable("S3_ACCESS_KEY_ID")?;
        let secret_access_key: String = read_variable("S3_SECRET_ACCESS_KEY")?;
        let config = aws_sdk_s3::Config::builder()
            .behavior_version(BehaviorVersion::latest())
            .endpoint_url(endpoint.as_str().trim_end_matches('/'))
            .region(Region::new(read_variable::<String>("S3_REGION")?))
            .credentials_provider(Credentials::new(access_key_id, secret_access_key, None, None, "environment"))
            .force_path_style(read_optional_variable("S3_PATH_STYLE")?.unwrap_or(false))
            // Many S3-compatible stores reject the checksums that the SDK adds by default.
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .timeout_config(TimeoutConfig::builder().operation_timeout(OPERATION_TIMEOUT).build())
            .build();
        Ok(Self { client: aws_sdk_s3::Client::from_conf(config), bucket: read_variable("S3_BUCKET")? })
    }
}

#[async_trait]
impl ObjectStore for S3ObjectStore {
    async fn put(&self, key: Uuid, bytes: Vec<u8>) -> anyhow::Result<()> {
        self.client.put_object().bucket(&self.bucket).key(key).body(bytes.into()).send().await?;
        Ok(())
    }

    async fn get(&self, key: Uuid) -> anyhow::Result<Option<Vec<u8>>> {
        match self.client.get_object().bucket(&self.bucket).key(key).send().await {
            Ok(object) => Ok(Some(object.body.collect().await?.to_vec())),
            Err(error) if error.as_service_error().is_some_and(|cause| cause.is_no_such_key()) => Ok(None),
            Err(error) => Err(error.into()),
        }
    }

    async fn delete(&self, key: Uuid) -> anyhow::Result<()> {
        self.client.delete_object().bucket(&self.bucket).key(key).send().await?;
        Ok(())
    }
}
