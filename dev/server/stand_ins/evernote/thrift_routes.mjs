import Evernote from 'evernote';
import BinaryProtocol from 'evernote/lib/thrift/protocol/binaryProtocol.js';
import MemBuffer from 'evernote/lib/thrift/transport/memBuffer.js';
import express from 'express';
import {serveCall} from '../faults.mjs';
import {METHODS} from './methods.mjs';

const THRIFT_TYPE = 'application/x-thrift';
const WRITE_METHOD_PATTERN = /^(create|update|delete)/;

const {EDAMErrorCode, EDAMUserException} = Evernote.Errors;
const DEFINITIONS = {
  ...Evernote.NoteStore.NoteStore,
  ...Evernote.UserStore.UserStore,
};

const FAULT_RESULTS = {
  rate_limit: {
    systemException: {
      errorCode: EDAMErrorCode.RATE_LIMIT_REACHED,
      rateLimitDuration: 900,
    },
  },
  storage_full: {userException: {errorCode: EDAMErrorCode.QUOTA_REACHED}},
};

function decodeCall(bytes) {
  const protocol = new BinaryProtocol(new MemBuffer(bytes));
  const {fname: name, seqid} = protocol.readMessageBegin();
  return {name, seqid, parameters: DEFINITIONS[name].args.read(protocol)};
}

function encodeReply({name, seqid}, result) {
  const transport = new MemBuffer();
  DEFINITIONS[name].sendResponse(new BinaryProtocol(transport), seqid, result);
  return transport.buffer;
}

function executeMethod(name, input) {
  if (input.guid && !input.document) {
    return {notFoundException: {identifier: 'Note.guid', key: input.guid}};
  }
  try {
    return {returnValue: METHODS[name](input)};
  } catch (error) {
    if (error instanceof EDAMUserException) {
      return {userException: error};
    }
    throw error;
  }
}

export function createThriftRouter(accounts) {
  async function serveThrift(request, response) {
    const message = decodeCall(request.body);
    const {name, parameters} = message;
    const account = accounts.getByToken(
      'access',
      parameters.authenticationToken,
    );
    if (!account) {
      const userException = {errorCode: EDAMErrorCode.AUTH_EXPIRED};
      response.type(THRIFT_TYPE).send(encodeReply(message, {userException}));
      return;
    }
    const guid = parameters.guid ?? parameters.note?.guid;
    const document = account.documents.get(guid);
    const call = {
      document,
      title: parameters.note?.title,
      isWrite: WRITE_METHOD_PATTERN.test(name),
    };
    await serveCall(response, account, call, faultKind => {
      const result =
        FAULT_RESULTS[faultKind] ??
        executeMethod(name, {...parameters, account, guid, document});
      return {type: THRIFT_TYPE, body: encodeReply(message, result)};
    });
  }

  return express
    .Router()
    .post(
      ['/edam/user', '/shard/s1/notestore'],
      express.raw({type: THRIFT_TYPE, limit: '50mb'}),
      serveThrift,
    );
}
