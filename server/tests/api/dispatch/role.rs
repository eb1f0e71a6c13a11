//! Dispatch through the shared database: `sql/dispatch_role.sql` and `docs/database.md`.

use std::process::Command;

use serde_json::json;
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use uuid::Uuid;

use super::documentation::{extract_examples, run_to_completion};
use super::fixture::*;
use crate::support::*;
use crate::sync::operations::*;

const INSUFFICIENT_PRIVILEGE: &str = "42501";

/// Roles belong to the whole PostgreSQL server, so each has a unique name and is dropped.
struct DispatchRole {
    name: String,
    database_url: String,
    connection_url: String,
}

impl DispatchRole {
    async fn create(app: &TestApp) -> Self {
        let name = format!("runsheet_test_{}", Uuid::new_v4().simple());
        let password = Uuid::new_v4().simple().to_string();
        let mut connection_url = app.database.url.clone();
        connection_url.set_username(&name).unwrap();
        connection_url.set_password(Some(&password)).unwrap();
        let role = Self {
            name,
            database_url: app.database.url.to_string(),
            connection_url: connection_url.into(),
        };
        role.apply_grants();
        execute_on_server(format!("ALTER ROLE {} PASSWORD '{password}'", role.name)).await;
        role
    }

    fn apply_grants(&self) {
        let variable = format!("role={}", self.name);
        let arguments = ["--set", &variable, "--file", "sql/dispatch_role.sql"];
        run_psql(&self.database_url, &arguments);
    }

    async fn connect(&self) -> PgConnection {
        PgConnection::connect(&self.connection_url).await.unwrap()
    }

    /// Runs the SQL under a heading of the manual, and returns psql's output.
    fn run_examples(&self, heading: &str) -> String {
        let sql = extract_examples("database.md", heading, "sql");
        let run_example = |sql: &String| run_psql(&self.connection_url, &["--command", sql]);
        sql.iter().map(run_example).collect()
    }
}

impl Drop for DispatchRole {
    fn drop(&mut self) {
        let sql = format!("DROP OWNED BY {0}; DROP ROLE {0}", self.name);
        run_psql(&self.database_url, &["--command", &sql]);
    }
}

fn run_psql(url: &str, arguments: &[&str]) -> String {
    let options = [
        "--no-psqlrc",
        "--no-align",
        "--tuples-only",
        "--dbname",
        url,
    ];
    run_to_completion(Command::new("psql").args(options).args(arguments))
}

#[tokio::test]
async fn the_role_can_write_no_execution_column_and_read_no_credential() {
    let app = TestApp::spawn().await;
    let role = DispatchRole::create(&app).await;
    let mut connection = role.connect().await;

    for statement in [
        "TABLE driver_credential",
        "TABLE driver_session",
        "TABLE api_key",
        "TABLE login_throttle",
        "TABLE apalis.jobs",
        "UPDATE driver SET active = true",
        "UPDATE organization SET dispatch_email = NULL",
        "UPDATE work_order SET status = 'completed'",
        "UPDATE stop SET status = 'completed'",
        "UPDATE stop SET closed_at = now()",
        "INSERT INTO stop (status) VALUES ('completed')",
        "UPDATE piece SET scanned_at = now()",
        "UPDATE piece SET expected = true",
        "UPDATE packing_order SET status = 'completed'",
        "UPDATE packing_line SET qty_packed = 0",
        "UPDATE paperwork_doc SET pdf_path = NULL",
        "DELETE FROM piece_receipt",
        "DELETE FROM scan_event",
        "DELETE FROM stop",
        "SELECT require_refetch(gen_random_uuid())",
    ] {
        let result = sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&mut connection)
            .await;

        let error = result.expect_err(statement).into_database_error().unwrap();
        assert_eq!(error.code().unwrap(), INSUFFICIENT_PRIVILEGE, "{statement}");
    }
}

#[tokio::test]
async fn the_role_has_an_idle_in_transaction_timeout_also_after_a_second_run() {
    let app = TestApp::spawn().await;
    let role = DispatchRole::create(&app).await;

    role.apply_grants();

    let timeout: String = sqlx::query_scalar("SHOW idle_in_transaction_session_timeout")
        .fetch_one(&mut role.connect().await)
        .await
        .unwrap();
    assert_eq!(timeout, "10s");
}

#[tokio::test]
async fn the_documented_sql_creates_changes_reassigns_and_removes_work() {
    let fixture = DispatchFixture::spawn().await;
    let organization = &fixture.organization;
    let first_driver = fixture.app.create_driver(organization, "driver1").await;
    let second_driver = fixture.app.create_driver(organization, "driver2").await;
    let role = DispatchRole::create(&fixture.app).await;

    role.run_examples("Create work");
    let snapshot = fixture.get_snapshot(&first_driver).await;
    assert!(list_values(&snapshot["stops"], "status").contains(&json!("held")));
    assert_eq!(list_values(&snapshot["pieces"], "barcode"), ["PKG-1"; 2]);
    assert_eq!(
        list_values(&snapshot["package_seats"], "label"),
        ["L2-Front"]
    );
    assert_eq!(list_values(&snapshot["packing_lines"], "qty_expected"), [6]);

    role.run_examples("Change work");
    let snapshot = fixture.get_snapshot(&first_driver).await;
    assert_eq!(list_values(&snapshot["stops"], "status"), ["pending"; 2]);
    assert!(list_values(&snapshot["stops"], "note").contains(&json!("Use the rear door")));

    role.run_examples("Reassign work");
    assert_eq!(
        fixture.get_snapshot(&first_driver).await["stops"],
        json!([])
    );
    let snapshot = fixture.get_snapshot(&second_driver).await;
    assert_eq!(list_values(&snapshot["stops"], "status"), ["pending"; 2]);
    assert_eq!(
        list_values(&snapshot["packing_orders"], "number"),
        ["PK-2001"]
    );

    role.run_examples("Remove work");
    let snapshot = fixture.get_snapshot(&second_driver).await;
    assert_eq!(list_values(&snapshot["stops"], "kind"), ["pickup"]);
}

#[tokio::test]
async fn the_documented_sql_reads_results() {
    let fixture = DispatchFixture::spawn().await;
    fixture.work_pickup().await;
    fixture
        .send_ping(&build_ping(41.25, "2020-01-01T00:00:00Z"))
        .await;
    fixture.remove_plan(&fixture.manifest).await;
    let late_arrival = build_arrival(fixture.manifest.get_id(DELIVERY));
    fixture.send_operations(&[late_arrival], "conflict").await;
    let role = DispatchRole::create(&fixture.app).await;

    let output = role.run_examples("Read results");

    for expected in [
        "|WO-1|1|partial|",
        "WO-1-1-bol.pdf|Receiver",
        "first|41.25|",
        "|removed|",
    ] {
        assert!(output.contains(expected), "{expected} is not in {output}");
    }
}
