use std::fs::File;
use std::time::SystemTime;

use runsheet_server::files::FileStore;
use runsheet_server::jobs::delete_expired_data;

use crate::support::{PDF_BYTES, TestApp};

async fn run_cleanup(app: &TestApp) {
    let file_store = FileStore::open(app.file_directory.path().into())
        .await
        .unwrap();
    delete_expired_data(&app.pool, &file_store).await.unwrap();
}

#[tokio::test]
async fn cleanup_deletes_only_expired_sessions_and_throttles() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    app.execute_sql(
        "INSERT INTO driver_session (driver_id, expires_at) SELECT id, now() FROM driver;
         INSERT INTO login_throttle VALUES ('a', 1, now()), ('b', 1, now() + interval '5 minutes')",
    )
    .await;

    run_cleanup(&app).await;

    for table in ["driver_session", "login_throttle"] {
        assert_eq!(
            app.count_rows(&format!("{table} WHERE expires_at < now()"))
                .await,
            0
        );
        assert_eq!(app.count_rows(table).await, 1);
    }
}

#[tokio::test]
async fn cleanup_ages_pings_by_the_servers_clock() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    app.execute_sql(
        "INSERT INTO location_ping (driver_id, lat, lng, accuracy_m, at, received_at)
         SELECT id, 1, 1, 5, now(), now() - interval '91 days' FROM driver
         UNION ALL
         SELECT id, 2, 2, 5, '2001-01-01', now() - interval '89 days' FROM driver",
    )
    .await;

    run_cleanup(&app).await;

    let query = sqlx::query_scalar::<_, f64>("SELECT lat FROM location_ping");
    assert_eq!(query.fetch_all(&app.pool).await.unwrap(), [2.0]);
}

#[tokio::test]
async fn cleanup_deletes_old_finished_jobs_and_keeps_failed_ones() {
    let app = TestApp::spawn().await;
    app.execute_sql(
        "INSERT INTO apalis.jobs (id, job, job_type, status, done_at)
         VALUES ('old', '', 'test', 'Done', now() - interval '8 days'),
                ('recent', '', 'test', 'Done', now()),
                ('failed', '', 'test', 'Killed', now() - interval '8 days')",
    )
    .await;

    run_cleanup(&app).await;

    let query = sqlx::query_scalar::<_, String>("SELECT id FROM apalis.jobs ORDER BY id");
    assert_eq!(
        query.fetch_all(&app.pool).await.unwrap(),
        ["failed", "recent"]
    );
}

#[tokio::test]
async fn cleanup_deletes_abandoned_uploads_and_no_other_file() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    let id = app.upload_file(&driver, PDF_BYTES).await.to_string();
    let stored = app.file_directory.path().join(&id[..2]).join(&id);
    let abandoned = app.file_directory.path().join("incoming/abandoned");
    let in_progress = app.file_directory.path().join("incoming/in-progress");
    File::open(&stored)
        .unwrap()
        .set_modified(SystemTime::UNIX_EPOCH)
        .unwrap();
    File::create(&abandoned)
        .unwrap()
        .set_modified(SystemTime::UNIX_EPOCH)
        .unwrap();
    File::create(&in_progress).unwrap();

    run_cleanup(&app).await;

    assert_eq!(
        [stored.exists(), abandoned.exists(), in_progress.exists()],
        [true, false, true]
    );
}
