use reqwest::StatusCode;
use runsheet_server::jobs::{DispatchEvent, enqueue_dispatch_alert};
use serde_json::{Value, json};
use uuid::{Uuid, uuid};

use crate::support::{
    DISPATCH_EMAIL, RequestExt, SmtpServer, TcpProxy, TestApp, TestDatabase, TestDriver, TestServer,
};

const PACKING_ORDER_ID: Uuid = uuid!("00000000-0000-4000-8000-000000000001");
const STOP_ID: Uuid = uuid!("00000000-0000-4000-8000-000000000002");
const CLOSED_AT: &str = "2027-01-11T10:20:00Z";

fn build_mail_variables(smtp_url: &str) -> [(&str, &str); 2] {
    [
        ("SMTP_URL", smtp_url),
        ("MAIL_FROM_ADDRESS", "Runsheet <runsheet@example.com>"),
    ]
}

async fn spawn_app(smtp_url: &str) -> TestApp {
    TestApp::spawn_with(
        TestDatabase::create().await,
        &build_mail_variables(smtp_url),
    )
    .await
}

/// Creates a driver who has a delivery of one piece and a packing order of one line.
async fn create_work(app: &TestApp) -> TestDriver {
    let driver = app
        .create_driver(&app.create_organization("ACME"), "ana")
        .await;
    app.execute_sql(&format!(
        "INSERT INTO manifest (org_id, driver_id, date) SELECT org_id, id, current_date FROM driver;
         INSERT INTO work_order (manifest_id, number, kind, seq, planned_minutes)
         SELECT id, 'WO-7', 'route', 1, 60 FROM manifest;
         INSERT INTO stop (id, work_order_id, seq, kind, address)
         SELECT '{STOP_ID}', id, 2, 'delivery', '12 Dock Road' FROM work_order;
         INSERT INTO piece (stop_id, barcode) VALUES ('{STOP_ID}', 'PKG-1');
         INSERT INTO packing_order (id, driver_id, number) SELECT '{PACKING_ORDER_ID}', id, 'PO-1' FROM driver;
         INSERT INTO packing_line (packing_order_id, sku, qty_expected) VALUES ('{PACKING_ORDER_ID}', 'SKU-1', 1)"
    ))
    .await;
    driver
}

fn build_item(table: &str, mut payload: Value) -> Value {
    payload["receipt"] =
        json!({"id": Uuid::new_v4(), "pieces_expected": 1, "pieces_confirmed": 0, "lines": []});
    json!({"id": Uuid::new_v4(), "table": table, "op": "update", "base_revision": 0, "payload": payload})
}

fn build_refusal() -> Value {
    build_item(
        "stop",
        json!({"id": STOP_ID, "status": "refused", "closed_at": CLOSED_AT, "refusal_reason": "Damaged"}),
    )
}

async fn send_items(app: &TestApp, driver: &TestDriver, items: &[Value]) {
    let request = app
        .post("/outbox")
        .bearer_auth(&driver.access_token)
        .json(&json!({"items": items}));
    let body = request.expect_json(StatusCode::OK).await;
    assert_eq!(app.count_rows("outbox_rejection").await, 0, "{body}");
}

async fn begin_alert(app: &TestApp, driver: &TestDriver) -> sqlx::PgTransaction<'static> {
    let mut transaction = app.pool.begin().await.unwrap();
    let events = vec![DispatchEvent::OrderShortPacked {
        packing_order_id: PACKING_ORDER_ID,
    }];
    enqueue_dispatch_alert(&mut transaction, driver.id, events)
        .await
        .unwrap();
    transaction
}

#[tokio::test]
async fn refusal_is_mailed_once_although_its_batch_is_resent() {
    let mut smtp = SmtpServer::spawn().await;
    let app = spawn_app(smtp.url.as_str()).await;
    let driver = create_work(&app).await;
    let items = [build_refusal()];

    send_items(&app, &driver, &items).await;
    send_items(&app, &driver, &items).await;

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, [DISPATCH_EMAIL]);
    assert_eq!(mail.subject, "Stop 2 of WO-7 was refused");
    mail.assert_lines(&[
        "Driver: Driver ana",
        "Address: 12 Dock Road",
        "Reason: Damaged",
        "Time: 2027-01-11 10:20 UTC",
    ]);
    assert_eq!(app.count_rows("apalis.jobs").await, 1);
}

#[tokio::test]
async fn partial_stop_and_short_pack_of_one_batch_share_a_mail() {
    let mut smtp = SmtpServer::spawn().await;
    let app = spawn_app(smtp.url.as_str()).await;
    let driver = create_work(&app).await;
    let partial = json!({"id": STOP_ID, "status": "partial", "closed_at": CLOSED_AT});
    let short_pack = json!({
        "id": PACKING_ORDER_ID, "status": "completed", "completed_at": CLOSED_AT, "short_pack_reason": "Out of stock",
    });

    send_items(
        &app,
        &driver,
        &[
            build_item("stop", partial),
            build_item("packing_order", short_pack),
        ],
    )
    .await;

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.subject, "2 exceptions from Driver ana");
    mail.assert_lines(&[
        "Stop 2 of WO-7 was closed as partial",
        "Pieces confirmed: 0 of 1",
        "Packing order PO-1 was short-packed",
        "Reason: Out of stock",
        "Packed: SKU-1 (0 of 1)",
    ]);
}

#[tokio::test]
async fn conflict_is_mailed_with_its_cause() {
    let mut smtp = SmtpServer::spawn().await;
    let app = spawn_app(smtp.url.as_str()).await;
    let driver = create_work(&app).await;
    app.execute_sql("UPDATE stop SET removed_at = now()").await;

    send_items(&app, &driver, &[build_refusal()]).await;

    smtp.receive_mail().await.assert_lines(&[
        "Conflict on stop 2 of WO-7",
        "Cause: It was removed before the driver's work arrived.",
    ]);
}

#[tokio::test]
async fn job_is_rolled_back_with_its_transaction() {
    let app = TestApp::spawn().await;
    let driver = create_work(&app).await;

    begin_alert(&app, &driver).await.rollback().await.unwrap();

    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}

#[tokio::test]
async fn mail_is_retried_until_smtp_is_back() {
    let mut smtp = SmtpServer::spawn().await;
    let proxy = TcpProxy::spawn(&smtp.url).await;
    proxy.set_available(false);
    let app = spawn_app(proxy.url.as_str()).await;
    let driver = create_work(&app).await;
    begin_alert(&app, &driver).await.commit().await.unwrap();
    app.wait_for_log("dispatch alert failed").await;

    proxy.set_available(true);

    assert_eq!(smtp.receive_mail().await.recipients, [DISPATCH_EMAIL]);
}

#[tokio::test]
async fn another_instance_sends_the_mail_of_a_killed_one() {
    let mut smtp = SmtpServer::spawn().await;
    let proxy = TcpProxy::spawn(&smtp.url).await;
    proxy.set_available(false);
    let mut app = spawn_app(proxy.url.as_str()).await;
    let driver = create_work(&app).await;
    begin_alert(&app, &driver).await.commit().await.unwrap();
    app.wait_for_log("dispatch alert failed").await;
    let mut command = app.build_command();
    command.envs(build_mail_variables(smtp.url.as_str()));

    app.server = TestServer::spawn(command).await;
    app.execute_sql("UPDATE apalis.workers SET last_seen = now() - interval '1 minute' WHERE id IN (SELECT lock_by FROM apalis.jobs)").await;

    assert_eq!(smtp.receive_mail().await.recipients, [DISPATCH_EMAIL]);
}

#[tokio::test]
async fn worker_resumes_after_a_database_outage() {
    let mut smtp = SmtpServer::spawn().await;
    let (app, proxy) =
        TestApp::spawn_with_database_proxy(&build_mail_variables(smtp.url.as_str())).await;
    let driver = create_work(&app).await;
    proxy.set_available(false);
    app.wait_for_log("restarting the alert worker").await;
    begin_alert(&app, &driver).await.commit().await.unwrap();

    proxy.set_available(true);

    assert_eq!(smtp.receive_mail().await.recipients, [DISPATCH_EMAIL]);
}

#[tokio::test]
async fn users_text_adds_no_header_or_line() {
    let mut smtp = SmtpServer::spawn().await;
    let app = spawn_app(smtp.url.as_str()).await;
    let driver = create_work(&app).await;
    app.execute_sql(r"UPDATE packing_order SET number = E'Łódź 🚚\r\nBcc: x@example.com\r\n.\r\n'")
        .await;

    begin_alert(&app, &driver).await.commit().await.unwrap();

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, [DISPATCH_EMAIL]);
    assert_eq!(
        mail.subject,
        "Packing order Łódź 🚚 Bcc: x@example.com . was short-packed"
    );
    assert!(mail.body.contains(&mail.subject), "{}", mail.body);
}

#[tokio::test]
async fn alert_is_skipped_without_a_dispatch_address() {
    let smtp = SmtpServer::spawn().await;
    let app = spawn_app(smtp.url.as_str()).await;
    let driver = create_work(&app).await;
    app.execute_sql("UPDATE organization SET dispatch_email = NULL")
        .await;

    begin_alert(&app, &driver).await.commit().await.unwrap();

    let log = app.wait_for_log("dispatch_email is not set").await;
    assert!(!log.contains("dispatch alert sent"));
}
