use std::path::Path;

use anyhow::{Context, Result};
use rustls::ServerConfig;
use rustls::pki_types::pem::PemObject;
use rustls::pki_types::{CertificateDer, PrivateKeyDer};

pub fn load_server_config(certificate_path: &Path, key_path: &Path) -> Result<ServerConfig> {
    let certificates = CertificateDer::pem_file_iter(certificate_path)
        .and_then(Iterator::collect)
        .with_context(|| format!("cannot read TLS_CERTIFICATE_PATH {certificate_path:?}"))?;
    let private_key = PrivateKeyDer::from_pem_file(key_path)
        .with_context(|| format!("cannot read TLS_PRIVATE_KEY_PATH {key_path:?}"))?;
    #[allow(
        deprecated,
        reason = "ring lacks post-quantum key exchange, but SQLx and lettre use it"
    )]
    let provider = rustls::crypto::ring::default_provider();
    ServerConfig::builder_with_provider(provider.into())
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(certificates, private_key)
        .context("TLS_CERTIFICATE_PATH must hold the PEM certificate of TLS_PRIVATE_KEY_PATH")
}
