use chrono::Utc;
use reqwest::{RequestBuilder, StatusCode};
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use crate::support::*;
use crate::sync::operations::*;

pub const PICKUP: &str = "/work_orders/0/stops/0";
pub const DELIVERY: &str = "/work_orders/0/stops/1";

/// A PUT's path and body.
#[derive(Clone)]
pub struct Plan {
    pub id: Uuid,
    pub path: String,
    pub body: Value,
}

impl Plan {
    /// One work order: a pickup of two pieces, and a delivery of one that is linked to it.
    pub fn build_manifest(driver: &TestDriver) -> Self {
        let (id, pickup_id) = (Uuid::new_v4(), Uuid::new_v4());
        let stops = json!([
            {
                "id": pickup_id, "kind": "pickup", "address": "77 Depot Ave",
                "pieces": [build_piece("PKG-1"), build_piece("PKG-2")],
            },
            {
                "id": Uuid::new_v4(), "seq": 2, "kind": "delivery",
                "linked_pickup_stop_id": pickup_id, "name": "Mercer Dental",
                "address": "410 Mercer St", "contact_phone": "555-0100", "note": "Rear door",
                "lat": 41.8781, "lng": -87.6298,
                "window_start": "2030-01-31T15:00:00Z", "window_end": "2030-01-31T17:00:00Z",
                "pieces": [build_piece("PKG-1")],
            },
        ]);
        let body = json!({
            "driver_id": driver.id, "date": Utc::now().date_naive(), "status": "open",
            "work_orders": [{
                "id": Uuid::new_v4(), "number": "WO-1", "kind": "route", "planned_minutes": 90,
                "stops": stops,
            }],
        });
        let path = format!("/dispatch/manifests/{id}");
        Self { id, path, body }
    }

    pub fn build_packing_order(driver: &TestDriver) -> Self {
        let id = Uuid::new_v4();
        let lines = ["SKU-1", "SKU-2"].map(
            |sku| json!({"id": Uuid::new_v4(), "sku": sku, "description": "Kit", "qty_expected": 2}),
        );
        let body = json!({"driver_id": driver.id, "number": "PK-1", "lines": lines});
        let path = format!("/dispatch/packing-orders/{id}");
        Self { id, path, body }
    }

    /// `id` is the id of the only seat.
    pub fn build_seats() -> Self {
        let id = Uuid::new_v4();
        let body = json!({"seats": [{"id": id, "label": "L2-Front", "capacity": 4}]});
        let path = format!("/dispatch/vehicles/{VEHICLE_ID}/seats");
        Self { id, path, body }
    }

    /// Returns a copy with `value` at the JSON pointer, whose last key may be new.
    pub fn with_value(&self, pointer: &str, value: Value) -> Self {
        let mut plan = self.clone();
        let (parent, key) = pointer.rsplit_once('/').unwrap();
        plan.body.pointer_mut(parent).unwrap()[key] = value;
        plan
    }

    /// Returns a copy without the array element at the JSON pointer.
    pub fn without_element(&self, pointer: &str) -> Self {
        let mut plan = self.clone();
        let (parent, index) = pointer.rsplit_once('/').unwrap();
        let elements = plan.body.pointer_mut(parent).unwrap().as_array_mut();
        elements.unwrap().remove(index.parse().unwrap());
        plan
    }

    pub fn get_value(&self, pointer: &str) -> Value {
        self.body.pointer(pointer).unwrap().clone()
    }

    pub fn get_id(&self, pointer: &str) -> Uuid {
        get_id(&self.get_value(pointer))
    }
}

pub fn build_piece(barcode: &str) -> Value {
    json!({"id": Uuid::new_v4(), "barcode": barcode, "description": "Carton"})
}

/// Scans the first piece of the plan's pickup.
pub fn build_pickup_scan(plan: &Plan) -> Value {
    let piece_id = plan.get_id(&format!("{PICKUP}/pieces/0"));
    build_scan(plan.get_id(PICKUP), piece_id)
}

pub fn build_signed_document(stop_id: Uuid, [page_id, signature_id, pdf_id]: [Uuid; 3]) -> Value {
    let signature = json!({
        "kind": "bol", "pdf_path": pdf_id, "file_name": "WO-1-1-bol.pdf",
        "signer_name": "Receiver", "signature_path": signature_id, "signed_at": TIME,
        "signature_box": {"page": 0, "x": 0.6, "y": 0.8, "w": 0.3, "h": 0.1}, "stamped": true,
    });
    with_payload(build_document(stop_id, page_id), signature)
}

pub fn build_line_update(line_id: Uuid, quantity: u32) -> Value {
    let payload = json!({"id": line_id, "qty_received": quantity, "qty_packed": quantity});
    build_update("packing_line", payload)
}

pub fn build_ping(lat: f64, at: &str) -> Value {
    json!({"id": Uuid::new_v4(), "lat": lat, "lng": -87.5, "accuracy_m": 5, "at": at})
}

/// An organization with one driver, for whom `manifest` has been sent.
pub struct DispatchFixture {
    pub app: TestApp,
    pub organization: TestOrganization,
    pub driver: TestDriver,
    pub manifest: Plan,
}

impl DispatchFixture {
    pub async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let organization = app.create_organization("ACME");
        let driver = app.create_driver(&organization, "first").await;
        let fixture = Self {
            manifest: Plan::build_manifest(&driver),
            app,
            organization,
            driver,
        };
        fixture.send_plan(&fixture.manifest).await;
        fixture
    }

    pub fn build_put(&self, plan: &Plan) -> RequestBuilder {
        let request = self.app.put(&plan.path).json(&plan.body);
        request.bearer_auth(&self.organization.dispatch_api_key)
    }

    /// Returns whether the plan changed anything.
    pub async fn send_plan(&self, plan: &Plan) -> bool {
        let response = self.build_put(plan).expect_json(StatusCode::OK).await;
        response["changed"].as_bool().unwrap()
    }

    pub async fn remove_plan(&self, plan: &Plan) {
        self.app
            .request(reqwest::Method::DELETE, &plan.path)
            .bearer_auth(&self.organization.dispatch_api_key)
            .expect_json(StatusCode::NO_CONTENT)
            .await;
    }

    pub async fn get_json(&self, path: &str) -> Value {
        let request = self.app.get(path);
        let request = request.bearer_auth(&self.organization.dispatch_api_key);
        request.expect_json(StatusCode::OK).await
    }

    pub async fn get_stop(&self, stop_pointer: &str) -> Value {
        let stop_id = self.manifest.get_id(stop_pointer);
        self.get_json(&format!("/dispatch/stops/{stop_id}")).await
    }

    pub async fn get_snapshot(&self, driver: &TestDriver) -> Value {
        let path = format!("/manifest?date={}", get_string(&self.manifest.body, "date"));
        let request = self.app.get(&path).bearer_auth(&driver.access_token);
        request.expect_json(StatusCode::OK).await
    }

    /// Sends outbox operations as `driver`, and asserts that each has `expected_status`.
    pub async fn send_operations(&self, operations: &[Value], expected_status: &str) {
        let items = build_items(0, operations);
        let request = self.app.post("/outbox").json(&json!({"items": items}));
        let request = request.bearer_auth(&self.driver.access_token);
        let response = request.expect_json(StatusCode::OK).await;
        let statuses = list_values(&response["results"], "status");
        assert_eq!(statuses, vec![expected_status; items.len()], "{response}");
    }

    pub async fn send_ping(&self, ping: &Value) {
        let request = self.app.post("/pings").json(&json!({"pings": [ping]}));
        let request = request.bearer_auth(&self.driver.access_token);
        request.expect_json(StatusCode::OK).await;
    }

    pub async fn upload_document_files(&self) -> [Uuid; 3] {
        [
            self.app.upload_file(&self.driver, JPEG_BYTES).await,
            self.app.upload_file(&self.driver, SVG_BYTES).await,
            self.app.upload_file(&self.driver, PDF_BYTES).await,
        ]
    }

    /// Arrives, scans one piece, adds an extra one and a document, and closes as partial.
    pub async fn work_pickup(&self) {
        let stop_id = self.manifest.get_id(PICKUP);
        let items = [
            build_arrival(stop_id),
            build_pickup_scan(&self.manifest),
            build_extra_piece(stop_id),
            build_signed_document(stop_id, self.upload_document_files().await),
            build_close(stop_id, "partial"),
        ];
        self.send_operations(&items, "applied").await;
    }

    /// Returns every row of every table as `table: json`, sorted.
    pub async fn dump_rows(&self) -> Vec<String> {
        let query: String = sqlx::query_scalar(
            "SELECT string_agg(
                 format('SELECT %L || to_jsonb(t)::text FROM %I AS t', tablename || ': ', tablename),
                 ' UNION ALL '
             ) || ' ORDER BY 1' FROM pg_tables WHERE schemaname = 'public'",
        )
        .fetch_one(&self.app.pool)
        .await
        .unwrap();
        let rows = sqlx::query_scalar(AssertSqlSafe(query)).fetch_all(&self.app.pool);
        rows.await.unwrap()
    }
}

pub fn list_values(rows: &Value, key: &str) -> Vec<Value> {
    let rows = rows.as_array().unwrap();
    rows.iter().map(|row| row[key].clone()).collect()
}
