use std::ops::Deref;
use std::path::Path;
use std::process::Command;

use serde_json::Value;
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, PgPool};
use tempfile::TempDir;

use super::{TcpProxy, TestDatabase, TestServer};

pub const JWT_SECRET: &str = "a-signing-secret-that-only-tests-use";

/// A server with its own database and file directory. It dereferences to the server.
pub struct TestApp {
    // Fields drop in this order, so the server stops before its database is dropped.
    pub server: TestServer,
    pub pool: PgPool,
    pub database: TestDatabase,
    pub file_directory: TempDir,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(TestDatabase::create().await, &[]).await
    }

    /// `variables` add to and override the server's environment.
    pub async fn spawn_with(database: TestDatabase, variables: &[(&str, &str)]) -> Self {
        let file_directory = TempDir::new().unwrap();
        let mut command = build_command(&database, file_directory.path());
        command.envs(variables.iter().copied());
        let pool = PgPoolOptions::new()
            .max_connections(3)
            .connect_lazy(database.url.as_str());
        Self {
            server: TestServer::spawn(command).await,
            pool: pool.unwrap(),
            database,
            file_directory,
        }
    }

    /// Puts a proxy between the server and PostgreSQL. `pool` stays connected directly.
    pub async fn spawn_with_database_proxy(variables: &[(&str, &str)]) -> (Self, TcpProxy) {
        let database = TestDatabase::create().await;
        let proxy = TcpProxy::spawn(&database.url).await;
        let variables = [variables, &[("DATABASE_URL", proxy.url.as_str())]].concat();
        (Self::spawn_with(database, &variables).await, proxy)
    }

    pub async fn execute_sql(&self, statements: &str) {
        sqlx::raw_sql(AssertSqlSafe(statements))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    /// `source` is what follows `FROM`.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = AssertSqlSafe(format!("SELECT count(*) FROM {source}"));
        sqlx::query_scalar(query)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    /// Starts another instance on the same database and file directory.
    pub async fn spawn_instance(&self) -> TestServer {
        TestServer::spawn(self.build_command()).await
    }

    pub fn build_command(&self) -> Command {
        build_command(&self.database, self.file_directory.path())
    }

    /// Runs a subcommand that has to succeed, and parses its output.
    pub fn run_command(&self, arguments: &[&str]) -> Value {
        let output = self.build_command().args(arguments).output().unwrap();
        assert!(
            output.status.success(),
            "{}",
            String::from_utf8_lossy(&output.stderr)
        );
        serde_json::from_slice(&output.stdout).unwrap_or_default()
    }
}

impl Deref for TestApp {
    type Target = TestServer;

    fn deref(&self) -> &TestServer {
        &self.server
    }
}

/// The server binary with a valid configuration and none of the developer's own.
pub fn build_command(database: &TestDatabase, file_directory: &Path) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_runsheet-server"));
    command
        .env_clear()
        .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG") || name == "HOME"))
        .env("DATABASE_URL", database.url.as_str())
        .env("DATABASE_POOL_SIZE", "4")
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("JWT_SECRET", JWT_SECRET)
        .env("FILE_DIRECTORY", file_directory);
    command
}

/// Asserts that the command exits with status 1, and returns its error message.
pub fn run_failing_command(command: &mut Command) -> String {
    let output = command.output().unwrap();
    let message = String::from_utf8(output.stderr).unwrap();
    assert_eq!(output.status.code(), Some(1), "{message}");
    message
}
