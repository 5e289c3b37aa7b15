import { parse } from 'protobufjs';

/** The part of the ONNX format (onnx.proto) that the PP-OCRv4 models use. */
const ONNX_SCHEMA = `
  syntax = "proto2";
  message Model {
    optional int64 irVersion = 1;
    optional Graph graph = 7;
    repeated bytes opsetImport = 8;
  }
  message Graph {
    repeated Node node = 1;
    optional string name = 2;
    repeated Input input = 11;
    repeated ValueInfo output = 12;
  }
  // Without its declared shape, an output takes the one that the nodes give it.
  message ValueInfo {
    optional string name = 1;
  }
  message Input {
    message Dimension { optional int64 size = 1; optional string name = 2; }
    message Shape { repeated Dimension dim = 1; }
    message TensorType { optional int32 elemType = 1; optional Shape shape = 2; }
    message Type { optional TensorType tensorType = 1; }
    optional string name = 1;
    optional Type type = 2;
  }
  message Node {
    repeated string input = 1;
    repeated string output = 2;
    optional string opType = 4;
    repeated Attribute attribute = 5;
  }
  message Attribute {
    optional string name = 1;
    optional float f = 2;
    optional int64 i = 3;
    optional bytes s = 4;
    optional Tensor t = 5;
    repeated int64 ints = 8;
    optional int32 type = 20;
  }
  message Tensor {
    repeated int32 dims = 1;
    optional int32 dataType = 2;
    optional bytes rawData = 9;
  }
`;
const MODEL_TYPE = parse(ONNX_SCHEMA).root.lookupType('Model');
const FLOAT_DATA_TYPE = 1;
const INT32_DATA_TYPE = 6;
const HEIGHT_AXIS = 2;
export const ATTRIBUTE_TYPES = { float: 1, integer: 2, tensor: 4 };

export interface OnnxNode {
  opType: string;
  input: string[];
  output: string[];
  attribute: {
    name: string;
    type: number;
    f?: number;
    i?: number;
    t?: { dims: number[]; dataType: number; rawData: Uint8Array };
  }[];
}

export type RewriteNodes = (nodes: OnnxNode[]) => OnnxNode[];

interface OnnxGraph {
  node: OnnxNode[];
  input: { type: { tensorType: { shape: { dim: { name?: string }[] } } } }[];
}

export interface FloatTensor {
  dimensions: number[];
  values: Float32Array;
}

/** Returns the serialized model with a variable input height and its sorted nodes replaced. */
export function rewriteNodes(modelBytes: Uint8Array, rewrite: RewriteNodes): Uint8Array {
  const model = MODEL_TYPE.decode(modelBytes) as unknown as { graph: OnnxGraph };
  model.graph.input[0].type.tensorType.shape.dim[HEIGHT_AXIS] = { name: 'height' };
  model.graph.node = rewrite(model.graph.node);
  return MODEL_TYPE.encode(model).finish();
}

export function readConstant(nodes: OnnxNode[], name: string): FloatTensor {
  const tensor = nodes.find(node => node.output[0] === name)?.attribute[0]?.t;
  if (tensor?.dataType !== FLOAT_DATA_TYPE) {
    throw new Error(`The model's value "${name}" is not a float constant.`);
  }
  return {
    dimensions: tensor.dims,
    values: new Float32Array(new Uint8Array(tensor.rawData).buffer),
  };
}

export function createConstant(
  name: string,
  dimensions: number[],
  values: Float32Array | Int32Array,
): OnnxNode {
  const dataType = values instanceof Int32Array ? INT32_DATA_TYPE : FLOAT_DATA_TYPE;
  const t = { dims: dimensions, dataType, rawData: new Uint8Array(values.buffer) };
  const attribute = [{ name: 'value', type: ATTRIBUTE_TYPES.tensor, t }];
  return { opType: 'Constant', input: [], output: [name], attribute };
}
