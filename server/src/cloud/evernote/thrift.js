// The SDK's Thrift definitions and codec, sent with fetch. Its own transport
// has no timeout, and ends the process on any reply that is not Thrift.
import Evernote from 'evernote';
import BinaryProtocol from 'evernote/lib/thrift/protocol/binaryProtocol.js';
import MemBuffer from 'evernote/lib/thrift/transport/memBuffer.js';
import {CloudError} from '../cloud_error.js';

const THRIFT_TYPE = 'application/x-thrift';
const CALL_MESSAGE_TYPE = 1;

const {EDAMErrorCode, EDAMNotFoundException} = Evernote.Errors;

const CODES_BY_EDAM_CODE = {
  [EDAMErrorCode.BAD_DATA_FORMAT]: 'rejected',
  [EDAMErrorCode.PERMISSION_DENIED]: 'rejected',
  [EDAMErrorCode.ENML_VALIDATION]: 'rejected',
  [EDAMErrorCode.LIMIT_REACHED]: 'storage_full',
  [EDAMErrorCode.QUOTA_REACHED]: 'storage_full',
  [EDAMErrorCode.INVALID_AUTH]: 'revoked',
  [EDAMErrorCode.AUTH_EXPIRED]: 'revoked',
  [EDAMErrorCode.LEN_TOO_LONG]: 'too_large',
  [EDAMErrorCode.RATE_LIMIT_REACHED]: 'rate_limited',
};

function encodeCall(method, parameters) {
  const transport = new MemBuffer();
  const protocol = new BinaryProtocol(transport);
  protocol.writeMessageBegin(method.alias, CALL_MESSAGE_TYPE, 0);
  method.args.write(protocol, parameters);
  transport.flush();
  return transport.buffer;
}

function decodeReply(method, bytes) {
  const protocol = new BinaryProtocol(new MemBuffer(Buffer.from(bytes)));
  return new Promise((resolve, reject) =>
    method.processResponse(protocol, (exception, result) =>
      exception ? reject(exception) : resolve(result),
    ),
  );
}

/**
 * Calls `method`, a definition such as NoteStore.createNote. Resolves to null
 * if the note does not exist, and rejects only with a CloudError.
 */
export async function callThrift(url, method, parameters, signal) {
  let response;
  try {
    response = await fetch(url, {
      method: 'POST',
      headers: {'Content-Type': THRIFT_TYPE, Accept: THRIFT_TYPE},
      body: encodeCall(method, parameters),
      signal,
    });
    return await decodeReply(method, await response.arrayBuffer());
  } catch (error) {
    if (
      error instanceof EDAMNotFoundException &&
      error.identifier === 'Note.guid'
    ) {
      return null;
    }
    throw new CloudError(
      CODES_BY_EDAM_CODE[error.errorCode] ?? 'unavailable',
      `${method.alias}: status ${response?.status}, errorCode ${error.errorCode}`,
      error.rateLimitDuration ?? undefined,
    );
  }
}
