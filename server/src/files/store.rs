use std::io;
use std::path::{Path, PathBuf};
use std::time::Duration;

use tempfile::{NamedTempFile, TempPath};
use tokio::fs::{self, File};
use uuid::Uuid;

/// Longer than any upload can be silent, including one that another instance is receiving.
const ABANDONED_UPLOAD_AGE: Duration = Duration::from_secs(60 * 60);

/// The file directory. A file is stored at `<first two digits of its id>/<id>`. Uploads in progress
/// are in `incoming/`, on the same file system, so that a rename publishes them atomically.
#[derive(Clone)]
pub struct FileStore {
    root: PathBuf,
}

impl FileStore {
    /// Creates the directory if it is missing, and checks that it is writable.
    pub async fn open(root: PathBuf) -> io::Result<Self> {
        let store = Self { root };
        fs::create_dir_all(store.get_incoming_directory()).await?;
        store.create_temporary_file().await?;
        Ok(store)
    }

    /// The file is deleted when the returned path is dropped, unless it was persisted.
    pub async fn create_temporary_file(&self) -> io::Result<(File, TempPath)> {
        let directory = self.get_incoming_directory();
        let file = tokio::task::spawn_blocking(|| NamedTempFile::new_in(directory)).await??;
        let (file, path) = file.into_parts();
        Ok((File::from_std(file), path))
    }

    /// Durably gives a temporary file, whose content is already synced, its final name.
    pub async fn persist_file(&self, temporary_path: TempPath, id: Uuid) -> io::Result<()> {
        let directory = self.get_shard_directory(id);
        fs::create_dir_all(&directory).await?;
        let path = self.get_file_path(id);
        tokio::task::spawn_blocking(|| temporary_path.persist(path)).await??;
        tokio::try_join!(sync_directory(&directory), sync_directory(&self.root))?;
        Ok(())
    }

    pub async fn open_file(&self, id: Uuid) -> io::Result<File> {
        File::open(self.get_file_path(id)).await
    }

    /// Deletes the temporary files that a killed process left.
    pub async fn delete_abandoned_uploads(&self) -> io::Result<()> {
        let mut entries = fs::read_dir(self.get_incoming_directory()).await?;
        while let Some(entry) = entries.next_entry().await? {
            match delete_if_abandoned(&entry.path()).await {
                // Its upload has finished, or another instance has deleted it.
                Err(error) if error.kind() == io::ErrorKind::NotFound => {}
                result => result?,
            }
        }
        Ok(())
    }

    fn get_incoming_directory(&self) -> PathBuf {
        self.root.join("incoming")
    }

    fn get_shard_directory(&self, id: Uuid) -> PathBuf {
        self.root.join(format!("{:02x}", id.as_bytes()[0]))
    }

    fn get_file_path(&self, id: Uuid) -> PathBuf {
        self.get_shard_directory(id).join(id.to_string())
    }
}

async fn sync_directory(path: &Path) -> io::Result<()> {
    File::open(path).await?.sync_all().await
}

async fn delete_if_abandoned(path: &Path) -> io::Result<()> {
    let age = fs::metadata(path)
        .await?
        .modified()?
        .elapsed()
        .unwrap_or_default();
    if age > ABANDONED_UPLOAD_AGE {
        fs::remove_file(path).await?;
    }
    Ok(())
}
