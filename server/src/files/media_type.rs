/// How many leading bytes [`detect_media_type`] needs.
pub const PREFIX_BYTES: usize = 1024;

const JPEG: &str = "image/jpeg";
const PNG: &str = "image/png";
const PDF: &str = "application/pdf";
const SVG: &str = "image/svg+xml";

/// Decides by content alone: the type that a client declares is not trusted.
pub fn detect_media_type(prefix: &[u8]) -> Option<&'static str> {
    match prefix {
        [0xFF, 0xD8, 0xFF, ..] => Some(JPEG),
        _ if prefix.starts_with(b"\x89PNG\r\n\x1A\n") => Some(PNG),
        _ if prefix.starts_with(b"%PDF-") => Some(PDF),
        _ if has_svg_root(&String::from_utf8_lossy(prefix)) => Some(SVG),
        _ => None,
    }
}

pub fn get_extension(media_type: &str) -> &'static str {
    match media_type {
        JPEG => "jpg",
        PNG => "png",
        SVG => "svg",
        _ => "pdf",
    }
}

fn has_svg_root(text: &str) -> bool {
    let text = text.trim_start_matches('\u{FEFF}').trim_start();
    let prolog_end = [("<?", "?>"), ("<!--", "-->"), ("<!DOCTYPE svg", ">")]
        .into_iter()
        .find_map(|(start, end)| text.strip_prefix(start)?.split_once(end));
    match prolog_end {
        Some((_, rest)) => has_svg_root(rest),
        None => text
            .strip_prefix("<svg")
            .is_some_and(|rest| rest.starts_with([' ', '\t', '\r', '\n', '>', '/'])),
    }
}
