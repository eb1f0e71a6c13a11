//! Runs the vectors that the app's tests also read.

use serde_json::{Value, json};
use sqlx::AssertSqlSafe;

use super::fixture::{Fixture, assert_fields};

const VECTORS: &str = include_str!("../../rule_vectors.json");
/// The start of every id in the file. It is replaced per vector, so that all share one database.
const ID_PREFIX: &str = "00000000-";
const TABLES: [(&str, &str); 5] = [
    ("stops", "stop"),
    ("pieces", "piece"),
    ("packing_orders", "packing_order"),
    ("packing_lines", "packing_line"),
    ("paperwork_docs", "paperwork_doc"),
];

#[tokio::test]
async fn the_server_agrees_with_every_rule_vector() {
    let fixture = Fixture::spawn().await;
    let vectors: Vec<Value> = serde_json::from_str(VECTORS).unwrap();
    assert!(!vectors.is_empty());

    for (index, vector) in vectors.iter().enumerate() {
        println!("vector: {}", vector["name"]);
        let text = vector
            .to_string()
            .replace(ID_PREFIX, &format!("{index:08}-"));
        check_vector(&fixture, &serde_json::from_str(&text).unwrap()).await;
    }
}

async fn check_vector(fixture: &Fixture, vector: &Value) {
    let route = &fixture.route;
    for (key, table) in TABLES {
        for row in vector["state"][key].as_array().unwrap() {
            insert_row(fixture, table, row.clone()).await;
        }
    }
    let snapshot_before = fixture.get_snapshot(route).await;

    let results = fixture
        .send_operations(route, &[vector["operation"].clone()])
        .await;

    let snapshot = fixture.get_snapshot(route).await;
    if let Some(error_code) = vector["error_code"].as_str() {
        assert!(
            results[0].ends_with(&format!(":{error_code}")),
            "{results:?}"
        );
        assert_eq!(snapshot, snapshot_before);
    } else {
        assert_eq!(results, ["applied"]);
    }
    for (key, expected_rows) in vector["expected_state"].as_object().unwrap() {
        for expected in expected_rows.as_array().unwrap() {
            let mut rows = snapshot[key].as_array().unwrap().iter();
            assert_fields(
                rows.find(|row| row["id"] == expected["id"]).unwrap(),
                expected.clone(),
            );
        }
    }
}

async fn insert_row(fixture: &Fixture, table: &str, mut row: Value) {
    match table {
        "stop" => row["work_order_id"] = json!(fixture.route.work_order_id),
        "packing_order" => row["driver_id"] = json!(fixture.route.driver.id),
        _ => {}
    }
    let columns: Vec<_> = row.as_object().unwrap().keys().cloned().collect();
    let columns = columns.join(", ");
    let sql = format!(
        "INSERT INTO {table} ({columns}) SELECT {columns} FROM jsonb_populate_record(NULL::{table}, $1)"
    );
    let query = sqlx::query(AssertSqlSafe(sql)).bind(row);
    query.execute(&fixture.app.pool).await.unwrap();
}
