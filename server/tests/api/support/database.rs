use reqwest::Url;
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use uuid::Uuid;

/// An empty database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("runsheet_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name}")).await;
        Self {
            url: build_database_url(&name),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's runtime cannot be blocked on from within itself.
        let thread = std::thread::spawn(move || {
            actix_web::rt::Runtime::new()
                .unwrap()
                .block_on(execute_on_server(statement));
        });
        assert!(thread.join().is_ok() || std::thread::panicking());
    }
}

fn build_database_url(database_name: &str) -> Url {
    let server_url = std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".into());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
    url.set_path(database_name);
    url
}

/// Runs a statement that concerns the PostgreSQL server as a whole.
pub async fn execute_on_server(statement: String) {
    let mut connection = PgConnection::connect(build_database_url("postgres").as_str())
        .await
        .expect("the tests need PostgreSQL at DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
