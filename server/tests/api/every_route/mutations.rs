//! Strategies that turn a valid request into a malformed one.

use chrono::DateTime;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use serde_json::{Value, json};

/// JSON text, because `Value` cannot hold some of these.
#[rustfmt::skip]
const BOUNDARY_VALUES: &[&str] = &[
    "null", "true", "[]", "{}", "[null]", "[[]]",
    "0", "-1", "-0.0", "0.5", "2147483647", "2147483648", "4294967295", "9223372036854775807",
    "-9223372036854775808", "1e308", "-1e308", "5e-324", "1e999",
    r#""""#, r#"" ""#, r#""\u0000""#, r#""abc\u0000""#, r#""\ud83d""#, r#""\r\n""#, r#""NaN""#,
    r#""'; --""#, r#""ß測😀""#, r#""00000000-0000-0000-0000-000000000000""#,
    r#""0000-01-01""#, r#""9999-12-31""#, r#""+262142-12-31""#, r#""2030-02-30""#,
];
const BOUNDARY_TIMES: [&str; 9] = [
    "0000-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "2030-06-30T10:15:60.5Z",
    "2030-06-30T23:59:60.5Z",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31T23:59:59.9999999Z",
    "9999-12-31T23:59:60Z",
    "+262142-12-31T23:59:59Z",
    "-262143-01-01T00:00:00Z",
];
const PLACEHOLDER: &str = "@value";

#[derive(Clone, Debug)]
pub enum Mutation {
    /// Replaces a node of the JSON body with this JSON text.
    ReplaceNode(Index, String),
    /// Replaces the first node with the second, which mixes up ids, kinds and times.
    CopyNode(Index, Index),
    RemoveNode(Index),
    /// Replaces the time at this JSON pointer.
    ReplaceTime(String, &'static str),
    Bytes(ByteMutation),
}

#[derive(Clone, Debug)]
pub enum ByteMutation {
    Truncate(Index),
    Overwrite(Index, u8),
    Insert(Index, Vec<u8>),
}

fn generate_json_text() -> impl Strategy<Value = String> {
    prop_oneof![
        12 => select(BOUNDARY_VALUES).prop_map(str::to_owned),
        1 => any::<String>().prop_map(|text| json!(text).to_string()),
        1 => (200..9_000_usize).prop_map(|length| json!("é".repeat(length)).to_string()),
        1 => (100..20_000_usize).prop_map(|depth| "[".repeat(depth) + &"]".repeat(depth)),
    ]
}

pub fn generate_byte_mutation() -> impl Strategy<Value = ByteMutation> {
    prop_oneof![
        any::<Index>().prop_map(ByteMutation::Truncate),
        any::<(Index, u8)>().prop_map(|(index, byte)| ByteMutation::Overwrite(index, byte)),
        (any::<Index>(), vec(any::<u8>(), 1..64))
            .prop_map(|(index, bytes)| ByteMutation::Insert(index, bytes)),
    ]
}

pub fn generate_mutation() -> impl Strategy<Value = Mutation> {
    prop_oneof![
        6 => (any::<Index>(), generate_json_text())
            .prop_map(|(index, text)| Mutation::ReplaceNode(index, text)),
        2 => any::<(Index, Index)>().prop_map(|(to, from)| Mutation::CopyNode(to, from)),
        1 => any::<Index>().prop_map(Mutation::RemoveNode),
        1 => generate_byte_mutation().prop_map(Mutation::Bytes),
    ]
}

/// Pairs every time in `body` with every boundary, since random samples would miss most pairs.
pub fn list_time_mutations(body: &Value) -> Vec<Mutation> {
    let is_time = |pointer: &String| {
        let text = body.pointer(pointer).unwrap().as_str();
        text.is_some_and(|text| DateTime::parse_from_rfc3339(text).is_ok())
    };
    let pointers = list_descendants(body, "").into_iter().filter(is_time);
    pointers
        .flat_map(|pointer| BOUNDARY_TIMES.map(|time| Mutation::ReplaceTime(pointer.clone(), time)))
        .collect()
}

/// Generates a percent-encoded path segment or query value, which need not be UTF-8.
pub fn generate_url_value() -> impl Strategy<Value = String> {
    let boundary_bytes = select(BOUNDARY_VALUES).prop_map(|text| {
        let text = serde_json::from_str(text).unwrap_or(text.to_owned());
        text.into_bytes()
    });
    prop_oneof![4 => boundary_bytes, 1 => vec(any::<u8>(), 1..300)]
        .prop_map(|bytes| bytes.iter().map(|byte| format!("%{byte:02X}")).collect())
}

impl ByteMutation {
    pub fn apply(&self, mut body: Vec<u8>) -> Vec<u8> {
        let length = body.len();
        match self {
            Self::Truncate(index) => body.truncate(index.index(length)),
            Self::Overwrite(index, byte) => body[index.index(length)] = *byte,
            Self::Insert(index, bytes) => {
                let offset = index.index(length);
                body.splice(offset..offset, bytes.iter().copied());
            }
        }
        body
    }
}

impl Mutation {
    pub fn apply(&self, body: &Value) -> Vec<u8> {
        let pointers = list_descendants(body, "");
        let replace_node = |index: &Index, text: &str| {
            let mut body = body.clone();
            *body.pointer_mut(index.get::<String>(&pointers)).unwrap() = json!(PLACEHOLDER);
            let placeholder = json!(PLACEHOLDER).to_string();
            body.to_string().replace(&placeholder, text).into_bytes()
        };
        match self {
            Self::ReplaceNode(index, text) => replace_node(index, text),
            Self::CopyNode(to, from) => {
                let source = body.pointer(from.get::<String>(&pointers)).unwrap();
                replace_node(to, &source.to_string())
            }
            Self::RemoveNode(index) => {
                let mut body = body.clone();
                let (parent, key) = index.get(&pointers).rsplit_once('/').unwrap();
                match body.pointer_mut(parent).unwrap() {
                    Value::Array(elements) => drop(elements.remove(key.parse().unwrap())),
                    object => drop(object.as_object_mut().unwrap().remove(key)),
                }
                body.to_string().into_bytes()
            }
            Self::ReplaceTime(pointer, time) => {
                let mut body = body.clone();
                *body.pointer_mut(pointer).unwrap() = json!(time);
                body.to_string().into_bytes()
            }
            Self::Bytes(mutation) => mutation.apply(body.to_string().into_bytes()),
        }
    }
}

/// Returns the JSON pointer of every node below `value`.
pub fn list_descendants(value: &Value, pointer: &str) -> Vec<String> {
    let keys: Vec<String> = match value {
        Value::Object(fields) => fields.keys().cloned().collect(),
        Value::Array(elements) => (0..elements.len()).map(|index| index.to_string()).collect(),
        _ => Vec::new(),
    };
    let list_subtree = |key: &String| {
        let child_pointer = format!("{pointer}/{key}");
        let child = value.pointer(&format!("/{key}")).unwrap();
        let mut pointers = list_descendants(child, &child_pointer);
        pointers.push(child_pointer);
        pointers
    };
    keys.iter().flat_map(list_subtree).collect()
}
