use runsheet_server::jobs::{DispatchEvent, enqueue_dispatch_alert};
use uuid::{Uuid, uuid};

use crate::support::{
    DISPATCH_EMAIL, SmtpServer, TcpProxy, TestApp, TestDatabase, TestDriver, TestServer,
};

const PACKING_ORDER_ID: Uuid = uuid!("00000000-0000-4000-8000-000000000001");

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

async fn create_packing_order(app: &TestApp) -> TestDriver {
    let driver = app
        .create_driver(&app.create_organization("ACME"), "ana")
        .await;
    sqlx::query("INSERT INTO packing_order (id, driver_id, number) VALUES ($1, $2, 'PO-1')")
        .bind(PACKING_ORDER_ID)
        .bind(driver.id)
        .execute(&app.pool)
        .await
        .unwrap();
    driver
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
async fn job_is_rolled_back_with_its_transaction() {
    let app = TestApp::spawn().await;
    let driver = create_packing_order(&app).await;

    begin_alert(&app, &driver).await.rollback().await.unwrap();

    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}

#[tokio::test]
async fn mail_is_retried_until_smtp_is_back() {
    let mut smtp = SmtpServer::spawn().await;
    let proxy = TcpProxy::spawn(&smtp.url).await;
    proxy.set_available(false);
    let app = spawn_app(proxy.url.as_str()).await;
    let driver = create_packing_order(&app).await;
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
    let driver = create_packing_order(&app).await;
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
    let driver = create_packing_order(&app).await;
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
    let driver = create_packing_order(&app).await;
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
    let driver = create_packing_order(&app).await;
    app.execute_sql("UPDATE organization SET dispatch_email = NULL")
        .await;

    begin_alert(&app, &driver).await.commit().await.unwrap();

    let log = app.wait_for_log("dispatch_email is not set").await;
    assert!(!log.contains("dispatch alert sent"));
}
