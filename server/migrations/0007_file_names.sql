-- A download finds its file name through the row that refers to the file.

CREATE INDEX paperwork_doc_pdf_path_idx ON paperwork_doc (pdf_path) WHERE pdf_path IS NOT NULL;
CREATE INDEX piece_receipt_pdf_path_idx ON piece_receipt (pdf_path) WHERE pdf_path IS NOT NULL;
