use reqwest::{RequestBuilder, StatusCode};
use serde_json::{Value, json};

use crate::support::{PASSWORD, RequestExt, TestApp, TestOrganization, VEHICLE_ID, get_string};

fn build_create_request(
    app: &TestApp,
    organization: &TestOrganization,
    overrides: &Value,
) -> RequestBuilder {
    let mut body = json!({"username": "ben", "password": PASSWORD, "display_name": "Ben"});
    body.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    app.post("/admin/drivers")
        .bearer_auth(&organization.admin_api_key)
        .json(&body)
}

#[tokio::test]
async fn created_driver_is_trimmed_and_can_be_read_back() {
    let app = TestApp::spawn().await;
    let organization = app.create_organization("ACME");
    let fields =
        json!({"username": " Łukasz ", "display_name": " Łukasz O'Neil ", "vehicle_id": " "});

    let created = build_create_request(&app, &organization, &fields)
        .expect_json(StatusCode::CREATED)
        .await;

    let id = get_string(&created, "id");
    let expected = json!({
        "id": id, "username": "łukasz", "display_name": "Łukasz O'Neil", "vehicle_id": null, "active": true,
    });
    assert_eq!(created, expected);
    let request = app
        .get(&format!("/admin/drivers/{id}"))
        .bearer_auth(&organization.admin_api_key);
    assert_eq!(request.expect_json(StatusCode::OK).await, expected);
}

#[tokio::test]
async fn username_is_unique_within_an_organization_only() {
    let (app, organization, _) = TestApp::spawn_with_driver().await;
    let other_organization = app.create_organization("OTHER");
    let fields = json!({"username": "ANA"});

    build_create_request(&app, &organization, &fields)
        .expect_error(StatusCode::CONFLICT, "username_in_use")
        .await;
    build_create_request(&app, &other_organization, &fields)
        .expect_json(StatusCode::CREATED)
        .await;
}

#[tokio::test]
async fn invalid_driver_is_refused_with_the_fields_name() {
    let app = TestApp::spawn().await;
    let organization = app.create_organization("ACME");

    for (field, value) in [
        ("username", json!(" ")),
        ("username", json!("a\0b")),
        ("username", json!("x".repeat(201))),
        ("password", json!("short")),
        ("password", json!("1234    ")),
        ("password", json!("long enough\0")),
        ("password", json!("x".repeat(257))),
        ("display_name", json!(7)),
        ("display_name", json!("two\nlines")),
        ("vehicle_id", json!("VAN\0")),
        ("org_id", json!(organization.id)),
    ] {
        let request = build_create_request(&app, &organization, &json!({field: value}));
        let body = request.expect_json(StatusCode::UNPROCESSABLE_ENTITY).await;

        assert!(get_string(&body, "message").starts_with(field), "{body}");
    }
    assert_eq!(app.count_rows("driver").await, 0);
}

#[tokio::test]
async fn update_keeps_omitted_fields() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;

    let updated = app
        .update_driver(
            &organization,
            driver.id,
            json!({"display_name": "Ana Ruiz"}),
        )
        .await;

    assert_eq!(
        updated,
        json!({
            "id": driver.id, "username": "ana", "display_name": "Ana Ruiz", "vehicle_id": VEHICLE_ID, "active": true,
        })
    );
}

#[tokio::test]
async fn null_removes_the_vehicle() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;

    let updated = app
        .update_driver(&organization, driver.id, json!({"vehicle_id": null}))
        .await;

    assert_eq!(updated["vehicle_id"], Value::Null);
}

#[tokio::test]
async fn renamed_driver_signs_in_with_the_new_username() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;

    app.update_driver(&organization, driver.id, json!({"username": "A.Ruiz"}))
        .await;

    assert_eq!(app.log_in(&organization, "a.ruiz").await.id, driver.id);
}

#[tokio::test]
async fn pages_list_each_driver_once() {
    let (app, organization, first_driver) = TestApp::spawn_with_driver().await;
    let mut expected_ids = vec![first_driver.id.to_string()];
    for username in ["ben", "cam", "dee"] {
        expected_ids.push(
            app.create_driver(&organization, username)
                .await
                .id
                .to_string(),
        );
    }
    expected_ids.sort();
    let build_request = || {
        app.get("/admin/drivers?limit=2")
            .bearer_auth(&organization.admin_api_key)
    };

    let first_page = build_request().expect_json(StatusCode::OK).await;
    let cursor = get_string(&first_page, "next_cursor");
    let last_page = build_request()
        .query(&[("cursor", cursor)])
        .expect_json(StatusCode::OK)
        .await;

    let items = [&first_page, &last_page]
        .into_iter()
        .flat_map(|page| page["items"].as_array().unwrap());
    assert_eq!(
        items.map(|item| get_string(item, "id")).collect::<Vec<_>>(),
        expected_ids
    );
    assert_eq!(last_page["next_cursor"], Value::Null);
}

#[tokio::test]
async fn invalid_page_parameter_is_named() {
    let app = TestApp::spawn().await;
    let organization = app.create_organization("ACME");

    for (name, value) in [("limit", "0"), ("limit", "1001"), ("cursor", "abc")] {
        let request = app
            .get("/admin/drivers")
            .query(&[(name, value)])
            .bearer_auth(&organization.admin_api_key);
        let body = request.expect_json(StatusCode::UNPROCESSABLE_ENTITY).await;

        assert!(get_string(&body, "message").starts_with(name), "{body}");
    }
}
