/** Reads a JSON or multipart request body within its size limit. */
import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer from 'multer';

import { ApiError, createFieldError } from '../errors.js';

const MAX_JSON_BYTES = 2 * 1024 * 1024;

// Any Content-Type is parsed, so a mislabelled body is never silently treated as empty.
const parseJson = promisify<Request, Response>(
  express.json({ limit: MAX_JSON_BYTES, type: () => true }),
);

function createClosedConnectionError(): ApiError {
  return new ApiError('MALFORMED_REQUEST', 'connection closed before the request body was read');
}

export async function readJsonBody(request: Request, response: Response): Promise<void> {
  try {
    await parseJson(request, response);
  } catch (cause) {
    if (cause instanceof Error && cause.name === 'PayloadTooLargeError') {
      throw new ApiError('PAYLOAD_TOO_LARGE', `JSON body exceeds ${MAX_JSON_BYTES} bytes`);
    }
    throw new ApiError('MALFORMED_REQUEST', 'request body is not a valid JSON object');
  }
  // The parser skips a request whose connection has closed. Handled as an empty body, that request
  // would claim its Idempotency-Key, and the retry would be ignored. `is` is null without a body.
  if (request.body === undefined && request.is('*/*') !== null) throw createClosedConnectionError();
}

/** Returns the part named `file`, and leaves the text fields in `request.body`. */
export async function readUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  // Multer would wait forever for the events of a closed connection.
  if (request.destroyed) throw createClosedConnectionError();
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (cause) {
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw createFieldError('PAYLOAD_TOO_LARGE', 'file', `file exceeds ${maxBytes} bytes`);
    }
    throw new ApiError('MALFORMED_REQUEST', `multipart body is invalid: ${String(cause)}`);
  }
  if (!request.file) {
    throw createFieldError('VALIDATION_FAILED', 'file', 'multipart part "file" is missing');
  }
  return request.file.buffer;
}
