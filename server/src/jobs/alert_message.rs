//! The text of a dispatch alert.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::DispatchEvent;
use crate::limits::MAX_NAME_LENGTH;

pub struct AlertContent {
    pub subject: String,
    pub body: String,
}

/// A headline, and labelled values of which the absent ones are left out.
struct Section {
    headline: String,
    details: Vec<(&'static str, Option<String>)>,
}

pub async fn compose_alert(
    pool: &PgPool,
    driver_name: &str,
    events: &[DispatchEvent],
) -> sqlx::Result<AlertContent> {
    let mut sections = Vec::new();
    let mut conflict_ids = Vec::new();
    for event in events {
        match *event {
            DispatchEvent::StopRefused { stop_id } => {
                sections.push(describe_stop(pool, stop_id, "was refused").await?);
            }
            DispatchEvent::StopPartial { stop_id } => {
                sections.push(describe_stop(pool, stop_id, "was closed as partial").await?);
            }
            DispatchEvent::OrderShortPacked { packing_order_id } => {
                sections.push(describe_short_pack(pool, packing_order_id).await?);
            }
            DispatchEvent::ConflictRecorded { conflict_id } => conflict_ids.push(conflict_id),
        }
    }
    sections.extend(describe_conflicts(pool, &conflict_ids).await?);

    let mut body = format!("Driver: {}\n", to_single_line(driver_name));
    for section in &sections {
        body += &format!("\n{}\n", to_single_line(&section.headline));
        for (label, value) in &section.details {
            if let Some(value) = value {
                body += &format!("  {label}: {}\n", to_single_line(value));
            }
        }
    }
    let subject = match sections.as_slice() {
        [section] => section.headline.clone(),
        _ => format!("{} exceptions from {driver_name}", sections.len()),
    };
    let subject = to_single_line(&subject)
        .chars()
        .take(MAX_NAME_LENGTH)
        .collect();
    Ok(AlertContent { subject, body })
}

async fn describe_stop(pool: &PgPool, stop_id: Uuid, outcome: &str) -> sqlx::Result<Section> {
    let stop = sqlx::query!(
        r#"SELECT s.seq, s.kind, s.name, s.address, s.refusal_reason, s.closed_at, w.number,
                  r.pieces_confirmed || ' of ' || r.pieces_expected AS pieces
           FROM stop s
           JOIN work_order w ON w.id = s.work_order_id
           LEFT JOIN piece_receipt r ON r.source_type = 'stop' AND r.source_id = s.id
           WHERE s.id = $1"#,
        stop_id
    )
    .fetch_one(pool)
    .await?;
    Ok(Section {
        headline: format!("Stop {} of {} {outcome}", stop.seq, stop.number),
        details: vec![
            ("Type", Some(stop.kind)),
            ("Name", stop.name),
            ("Address", Some(stop.address)),
            ("Reason", stop.refusal_reason),
            ("Pieces confirmed", stop.pieces),
            ("Time", stop.closed_at.map(format_time)),
            ("Stop id", Some(stop_id.to_string())),
        ],
    })
}

async fn describe_short_pack(pool: &PgPool, packing_order_id: Uuid) -> sqlx::Result<Section> {
    let order = sqlx::query!(
        "SELECT number, short_pack_reason, completed_at,
                (SELECT string_agg(format('%s (%s of %s)', sku, qty_packed, qty_expected), ', ' ORDER BY sku)
                 FROM packing_line
                 WHERE packing_order_id = $1 AND removed_at IS NULL AND qty_packed < qty_expected
                ) AS short_lines
         FROM packing_order WHERE id = $1",
        packing_order_id
    )
    .fetch_one(pool)
    .await?;
    Ok(Section {
        headline: format!("Packing order {} was short-packed", order.number),
        details: vec![
            ("Reason", order.short_pack_reason),
            ("Packed", order.short_lines),
            ("Time", order.completed_at.map(format_time)),
            ("Packing order id", Some(packing_order_id.to_string())),
        ],
    })
}

/// One section per row and cause, because every scan at a removed stop is a conflict of its own.
async fn describe_conflicts(pool: &PgPool, conflict_ids: &[Uuid]) -> sqlx::Result<Vec<Section>> {
    sqlx::query!(
        r#"SELECT c.target_id, c.error_code, count(*) AS "action_count!",
                  CASE c.target_type
                      WHEN 'stop' THEN (
                          SELECT format('stop %s of %s', s.seq, w.number)
                          FROM stop s JOIN work_order w ON w.id = s.work_order_id
                          WHERE s.id = c.target_id)
                      WHEN 'work_order' THEN (
                          SELECT 'work order ' || number FROM work_order WHERE id = c.target_id)
                      ELSE (SELECT 'packing order ' || number FROM packing_order WHERE id = c.target_id)
                  END AS "target!"
           FROM outbox_conflict c
           WHERE c.id = ANY ($1)
           GROUP BY c.target_type, c.target_id, c.error_code
           ORDER BY 4, 2"#,
        conflict_ids
    )
    .map(|conflict| Section {
        headline: format!("Conflict on {}", conflict.target),
        details: vec![
            ("Cause", Some(describe_cause(&conflict.error_code).to_owned())),
            ("Code", Some(conflict.error_code)),
            ("Driver actions kept for review", Some(conflict.action_count.to_string())),
            ("Id", Some(conflict.target_id.to_string())),
        ],
    })
    .fetch_all(pool)
    .await
}

fn describe_cause(error_code: &str) -> &'static str {
    match error_code {
        "removed" => "It was removed before the driver's work arrived.",
        "reassigned" => "It was reassigned before the driver's work arrived.",
        "already_closed" => "It was already closed when the driver's work arrived.",
        "address_changed" => "The driver closed it without having seen its new address.",
        "file_missing" => "A document arrived without one of its files.",
        _ => "Its plan changed before the driver's work arrived.",
    }
}

fn format_time(time: DateTime<Utc>) -> String {
    time.format("%Y-%m-%d %H:%M UTC").to_string()
}

/// Prevents users' text from injecting a header or another line of the body.
fn to_single_line(text: &str) -> String {
    let words = text.split(|character: char| character.is_whitespace() || character.is_control());
    words
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}
