use reqwest::{RequestBuilder, StatusCode};
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::operations::{build_document, build_items};
use crate::support::{
    JPEG_BYTES, RequestExt, TestApp, TestDriver, TestOrganization, VEHICLE_ID, get_id,
};

pub const TODAY: &str = "2026-03-02";
pub const PLAN_TABLES: [&str; 7] = [
    "manifest",
    "work_order",
    "stop",
    "piece",
    "package_seat",
    "packing_order",
    "packing_line",
];

/// A signed-in driver with one empty work order on `TODAY`.
#[derive(Clone)]
pub struct Route {
    pub driver: TestDriver,
    pub manifest_id: Uuid,
    pub work_order_id: Uuid,
}

/// An app with one organization and one route. Plans are written in plain SQL, as dispatch does.
pub struct Fixture {
    pub app: TestApp,
    pub organization: TestOrganization,
    pub route: Route,
}

impl Fixture {
    pub async fn spawn() -> Self {
        Self::create(TestApp::spawn().await).await
    }

    pub async fn create(app: TestApp) -> Self {
        let organization = app.create_organization("ACME");
        let route = create_route(&app, &organization, "first").await;
        Self {
            app,
            organization,
            route,
        }
    }

    pub async fn create_other_route(&self) -> Route {
        create_route(&self.app, &self.organization, "second").await
    }

    pub async fn create_foreign_route(&self) -> Route {
        create_route(&self.app, &self.app.create_organization("OTHER"), "first").await
    }

    pub async fn try_execute_sql(&self, sql: &str, ids: &[Uuid]) -> sqlx::Result<()> {
        let query = sqlx::query(AssertSqlSafe(sql.to_owned()));
        let query = ids.iter().fold(query, |query, id| query.bind(id));
        query.execute(&self.app.pool).await.map(drop)
    }

    pub async fn execute_sql(&self, sql: &str, ids: &[Uuid]) {
        self.try_execute_sql(sql, ids).await.unwrap();
    }

    pub async fn remove_row(&self, table: &str, id: Uuid) {
        self.execute_sql(
            &format!("UPDATE {table} SET removed_at = now() WHERE id = $1"),
            &[id],
        )
        .await;
    }

    pub async fn move_stop(&self, stop_id: Uuid, route: &Route) {
        let sql = "UPDATE stop SET work_order_id = $2 WHERE id = $1";
        self.execute_sql(sql, &[stop_id, route.work_order_id]).await;
    }

    pub async fn list_rows(&self, table: &str) -> Vec<Value> {
        sqlx::query_scalar(AssertSqlSafe(format!(
            "SELECT to_jsonb({table}) FROM {table}"
        )))
        .fetch_all(&self.app.pool)
        .await
        .unwrap()
    }

    pub async fn get_row(&self, table: &str, id: Uuid) -> Value {
        let rows = self.list_rows(table).await;
        rows.into_iter().find(|row| row["id"] == json!(id)).unwrap()
    }

    pub async fn insert_route(&self, date: &str) -> Route {
        insert_route(&self.app, self.route.driver.clone(), date).await
    }

    pub async fn insert_pickup(&self, route: &Route) -> Uuid {
        let sql = "INSERT INTO stop (id, work_order_id, seq, kind, address)
                   VALUES ($1, $2, 1, 'pickup', '1 Dock Rd')";
        self.insert_row(sql, &[route.work_order_id]).await
    }

    pub async fn insert_delivery(&self, route: &Route, pickup_id: Uuid) -> Uuid {
        let sql = "INSERT INTO stop (id, work_order_id, seq, kind, address, linked_pickup_stop_id)
                   VALUES ($1, $2, 2, 'delivery', '2 Mill Ln', $3)";
        self.insert_row(sql, &[route.work_order_id, pickup_id])
            .await
    }

    pub async fn insert_piece(&self, stop_id: Uuid) -> Uuid {
        let sql = "INSERT INTO piece (id, stop_id, barcode) VALUES ($1, $2, 'PKG-1')";
        self.insert_row(sql, &[stop_id]).await
    }

    /// Returns the ids of a pickup on the fixture's route and of its one piece.
    pub async fn insert_pickup_with_piece(&self) -> (Uuid, Uuid) {
        let stop_id = self.insert_pickup(&self.route).await;
        (stop_id, self.insert_piece(stop_id).await)
    }

    pub async fn insert_seat(&self, route: &Route) -> Uuid {
        let sql = format!(
            "INSERT INTO package_seat (id, org_id, vehicle_id, label, capacity)
             SELECT $1, org_id, '{VEHICLE_ID}', 'L2-Front', 4 FROM driver WHERE id = $2"
        );
        self.insert_row(&sql, &[route.driver.id]).await
    }

    /// Returns the ids of a packing order and of its one line of 3 units.
    pub async fn insert_packing_order(&self, route: &Route) -> (Uuid, Uuid) {
        let sql = "INSERT INTO packing_order (id, driver_id, number) VALUES ($1, $2, 'PO-1')";
        let order_id = self.insert_row(sql, &[route.driver.id]).await;
        let sql = "INSERT INTO packing_line (id, packing_order_id, sku, qty_expected)
                   VALUES ($1, $2, 'SKU-1', 3)";
        (order_id, self.insert_row(sql, &[order_id]).await)
    }

    /// Binds a new id to `$1` and returns it.
    async fn insert_row(&self, sql: &str, ids: &[Uuid]) -> Uuid {
        let id = Uuid::new_v4();
        self.execute_sql(sql, &[&[id], ids].concat()).await;
        id
    }

    /// Uploads a page and returns the operation that inserts its document.
    pub async fn upload_document(&self, stop_id: Uuid) -> Value {
        build_document(
            stop_id,
            self.app.upload_file(&self.route.driver, JPEG_BYTES).await,
        )
    }

    pub fn build_manifest_request(&self, route: &Route) -> RequestBuilder {
        let request = self.app.get(&format!("/manifest?date={TODAY}"));
        request.bearer_auth(&route.driver.access_token)
    }

    pub async fn get_snapshot(&self, route: &Route) -> Value {
        self.build_manifest_request(route)
            .expect_json(StatusCode::OK)
            .await
    }

    pub async fn get_revision(&self, route: &Route) -> i64 {
        self.get_snapshot(route).await["revision"].as_i64().unwrap()
    }

    pub fn build_outbox_request(&self, route: &Route) -> RequestBuilder {
        self.app
            .post("/outbox")
            .bearer_auth(&route.driver.access_token)
    }

    pub async fn post_items(&self, route: &Route, items: &[Value]) -> Value {
        let request = self
            .build_outbox_request(route)
            .json(&json!({"items": items}));
        request.expect_json(StatusCode::OK).await
    }

    /// Sends `operations` from a phone that is up to date.
    pub async fn send_operations(&self, route: &Route, operations: &[Value]) -> Vec<String> {
        self.send_at_revision(route, self.get_revision(route).await, operations)
            .await
    }

    pub async fn send_at_revision(
        &self,
        route: &Route,
        base_revision: i64,
        operations: &[Value],
    ) -> Vec<String> {
        summarize_results(
            &self
                .post_items(route, &build_items(base_revision, operations))
                .await,
        )
    }
}

/// Returns `applied`, or a status and its code such as `conflict:removed`, for each item.
pub fn summarize_results(response: &Value) -> Vec<String> {
    let results = response["results"].as_array().unwrap().iter();
    let summaries = results.map(|result| {
        let parts = [&result["status"], &result["error_code"]];
        parts
            .into_iter()
            .filter_map(Value::as_str)
            .collect::<Vec<_>>()
            .join(":")
    });
    summaries.collect()
}

pub fn list_ids(rows: &Value) -> Vec<Uuid> {
    rows.as_array().unwrap().iter().map(get_id).collect()
}

/// Asserts that `row` has the fields of `expected`, whatever else it has.
#[track_caller]
pub fn assert_fields(row: &Value, expected: Value) {
    for (field, expected_value) in expected.as_object().unwrap() {
        assert_eq!(row.get(field), Some(expected_value), "{field} of {row}");
    }
}

async fn create_route(app: &TestApp, organization: &TestOrganization, username: &str) -> Route {
    insert_route(app, app.create_driver(organization, username).await, TODAY).await
}

async fn insert_route(app: &TestApp, driver: TestDriver, date: &str) -> Route {
    let (manifest_id, work_order_id) = sqlx::query_as(
        "WITH manifest AS (
             INSERT INTO manifest (org_id, driver_id, date)
             SELECT org_id, id, $2::date FROM driver WHERE id = $1 RETURNING id
         )
         INSERT INTO work_order (manifest_id, number, kind, seq, planned_minutes)
         SELECT id, 'WO-1', 'route', 1, 60 FROM manifest RETURNING manifest_id, id",
    )
    .bind(driver.id)
    .bind(date)
    .fetch_one(&app.pool)
    .await
    .unwrap();
    Route {
        driver,
        manifest_id,
        work_order_id,
    }
}
