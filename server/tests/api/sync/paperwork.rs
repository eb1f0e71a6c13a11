use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{Fixture, assert_fields};
use super::invalid_items::assert_rejected;
use super::operations::*;
use crate::support::{JPEG_BYTES, PDF_BYTES, SVG_BYTES, get_id};

async fn upload_signed_document(fixture: &Fixture, stop_id: Uuid) -> Value {
    let signature = json!({
        "signer_name": "Nguyễn", "signed_at": TIME, "stamped": true,
        "signature_path": fixture.app.upload_file(&fixture.route.driver, SVG_BYTES).await,
        "signature_box": {"page": 0, "x": 0.7, "y": 0.9, "w": 0.3, "h": 0.1},
    });
    with_payload(fixture.upload_document(stop_id).await, signature)
}

async fn upload_pdf(fixture: &Fixture) -> Uuid {
    fixture
        .app
        .upload_file(&fixture.route.driver, PDF_BYTES)
        .await
}

#[tokio::test]
async fn a_signed_document_returns_in_the_snapshot_as_uploaded() {
    let fixture = Fixture::spawn().await;
    let document =
        upload_signed_document(&fixture, fixture.insert_pickup(&fixture.route).await).await;
    let expected = with_payload(document.clone(), json!({"upload_state": "uploaded"}));

    fixture.send_operations(&fixture.route, &[document]).await;

    let snapshot = fixture.get_snapshot(&fixture.route).await;
    assert_eq!(snapshot["paperwork_docs"], json!([expected["payload"]]));
}

#[tokio::test]
async fn a_document_must_name_files_that_its_author_uploaded() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let other_route = fixture.create_other_route().await;
    let document = fixture.upload_document(stop_id).await;

    let operations = [
        build_document(stop_id, Uuid::new_v4()),
        build_document(
            stop_id,
            fixture
                .app
                .upload_file(&other_route.driver, JPEG_BYTES)
                .await,
        ),
        with_payload(document.clone(), json!({"pdf_path": "../page.pdf"})),
        with_payload(document, json!({"signature_path": Uuid::new_v4()})),
    ];

    assert_rejected(&fixture, &operations, "file_missing").await;
}

#[tokio::test]
async fn an_inconsistent_document_is_rejected() {
    let fixture = Fixture::spawn().await;
    let document =
        upload_signed_document(&fixture, fixture.insert_pickup(&fixture.route).await).await;

    let operations = [
        json!({"page_paths": []}),
        json!({"stop_id": null}),
        json!({"packing_order_id": Uuid::new_v4()}),
        json!({"signer_name": " "}),
        json!({"signature_box": {"page": 1, "x": 0, "y": 0, "w": 0.3, "h": 0.1}}),
        json!({"signature_box": {"page": 0, "x": 0.8, "y": 0, "w": 0.3, "h": 0.1}}),
    ]
    .map(|changes| with_payload(document.clone(), changes));

    assert_rejected(&fixture, &operations, "invalid_item").await;
}

#[tokio::test]
async fn a_document_has_at_most_30_pages() {
    let fixture = Fixture::spawn().await;
    let document = fixture
        .upload_document(fixture.insert_pickup(&fixture.route).await)
        .await;
    let page_id = &document["payload"]["page_paths"][0];
    let with_pages = |count| {
        with_payload(
            document.clone(),
            json!({"page_paths": vec![page_id; count]}),
        )
    };

    let results = fixture
        .send_operations(&fixture.route, &[with_pages(31), with_pages(30)])
        .await;

    assert_eq!(results, ["rejected:limit_exceeded", "applied"]);
}

#[tokio::test]
async fn a_document_that_lost_its_file_is_a_conflict_and_its_stop_still_completes() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let failure = json!({"page_paths": [], "upload_state": "failed"});
    let document = with_payload(build_document(stop_id, Uuid::nil()), failure);

    let results = fixture
        .send_operations(
            &fixture.route,
            &[document, build_close(stop_id, "completed")],
        )
        .await;

    assert_eq!(results, ["conflict:file_missing", "applied"]);
    assert_eq!(
        fixture.list_rows("paperwork_doc").await[0]["upload_state"],
        "failed"
    );
}

#[tokio::test]
async fn a_stamped_signature_and_a_stored_pdf_cannot_change() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let (document, close) = (
        upload_signed_document(&fixture, stop_id).await,
        build_close(stop_id, "partial"),
    );
    let build_pdf_updates = |pdf_id| {
        [
            build_pdf_update("paperwork_doc", get_id(&document["payload"]), pdf_id),
            build_pdf_update(
                "piece_receipt",
                get_id(&close["payload"]["receipt"]),
                pdf_id,
            ),
        ]
    };
    fixture
        .send_operations(&fixture.route, &[document.clone(), close.clone()])
        .await;
    let first_results = fixture
        .send_operations(
            &fixture.route,
            &build_pdf_updates(upload_pdf(&fixture).await),
        )
        .await;

    let mut operations = build_pdf_updates(upload_pdf(&fixture).await).to_vec();
    operations.push(with_payload(
        document,
        json!({"signer_name": "Someone else"}),
    ));

    assert_eq!(first_results, ["applied"; 2]);
    assert_rejected(&fixture, &operations, "signature_stamped").await;
}

#[tokio::test]
async fn a_refusal_replaces_the_pdf_and_keeps_the_previous_one_on_record() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let document = fixture.upload_document(stop_id).await;
    let document_id = get_id(&document["payload"]);
    let (first_pdf_id, refused_pdf_id) = (upload_pdf(&fixture).await, upload_pdf(&fixture).await);
    let operations = [
        document,
        build_pdf_update("paperwork_doc", document_id, first_pdf_id),
        build_close(stop_id, "refused"),
        build_pdf_update("paperwork_doc", document_id, first_pdf_id),
        build_pdf_update("paperwork_doc", document_id, refused_pdf_id),
    ];

    let results = fixture.send_operations(&fixture.route, &operations).await;

    assert_eq!(results, ["applied"; 5]);
    let expected =
        json!({"kind": "other", "pdf_path": refused_pdf_id, "previous_pdf_paths": [first_pdf_id]});
    assert_fields(
        &fixture.get_row("paperwork_doc", document_id).await,
        expected,
    );
}

#[tokio::test]
async fn a_late_proof_of_delivery_at_a_refused_stop_is_stored_as_other() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    fixture
        .send_operations(&fixture.route, &[build_close(stop_id, "refused")])
        .await;

    let results = fixture
        .send_operations(&fixture.route, &[fixture.upload_document(stop_id).await])
        .await;

    assert_eq!(results, ["applied"]);
    assert_eq!(fixture.list_rows("paperwork_doc").await[0]["kind"], "other");
}

#[tokio::test]
async fn only_its_author_can_attach_a_pdf_after_a_reassignment() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let document = fixture.upload_document(stop_id).await;
    let build_attachment = |pdf_id| {
        [build_pdf_update(
            "paperwork_doc",
            get_id(&document["payload"]),
            pdf_id,
        )]
    };
    fixture
        .send_operations(&fixture.route, std::slice::from_ref(&document))
        .await;
    let other_route = fixture.create_other_route().await;
    fixture.move_stop(stop_id, &other_route).await;
    let other_pdf_id = fixture
        .app
        .upload_file(&other_route.driver, PDF_BYTES)
        .await;

    let other_results = fixture
        .send_operations(&other_route, &build_attachment(other_pdf_id))
        .await;
    let author_results = fixture
        .send_operations(
            &fixture.route,
            &build_attachment(upload_pdf(&fixture).await),
        )
        .await;

    assert_eq!(other_results, ["rejected:not_assigned"]);
    assert_eq!(author_results, ["applied"]);
}
