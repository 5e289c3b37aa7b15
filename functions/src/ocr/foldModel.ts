import { partition } from 'lodash';
import {
  ATTRIBUTE_TYPES,
  createConstant,
  readConstant,
  type FloatTensor,
  type OnnxNode,
} from './onnxModel';

/** y = scale × x + shift, for every element of a tensor. */
interface AffineTransform {
  scale: number;
  shift: number;
}

/**
 * A backbone layer as exported: y = a × conv(x) + b, then c × hardSwish(y) + d, with scalars a to d.
 * Each operator is a pass over the whole tensor, and ONNX Runtime fuses none of them.
 */
const LINEAR_LAYER = ['Conv', 'Mul', 'Add'];
const ACTIVATED_LAYER = [...LINEAR_LAYER, 'Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];
const IDENTITY: AffineTransform = { scale: 1, shift: 0 };

function createConvolution(
  node: Pick<OnnxNode, 'input' | 'attribute'>,
  output: string,
  weights: FloatTensor,
  biases: Float32Array,
): OnnxNode[] {
  const input = [node.input[0], `${output}/weights`, `${output}/biases`];
  return [
    createConstant(input[1], weights.dimensions, weights.values),
    createConstant(input[2], [biases.length], biases),
    { opType: 'Conv', input, output: [output], attribute: node.attribute },
  ];
}

/** A depthwise convolution, unlike Mul and Add, keeps ONNX Runtime's blocked memory layout. */
function createTransform(
  input: string,
  output: string,
  channelCount: number,
  { scale, shift }: AffineTransform,
): OnnxNode[] {
  const attribute = [{ name: 'group', type: ATTRIBUTE_TYPES.integer, i: channelCount }];
  const scales = new Float32Array(channelCount).fill(scale);
  const weights = { dimensions: [channelCount, 1, 1, 1], values: scales };
  const biases = new Float32Array(channelCount).fill(shift);
  return createConvolution({ input: [input], attribute }, output, weights, biases);
}

/** ONNX Runtime fuses this form of hardSwish into the convolution before it. */
function createHardSwish(input: string, output: string): OnnxNode[] {
  const gate = `${output}/gate`;
  const slope = { name: 'alpha', type: ATTRIBUTE_TYPES.float, f: 1 / 6 };
  return [
    { opType: 'HardSigmoid', input: [input], output: [gate], attribute: [slope] },
    { opType: 'Mul', input: [input, gate], output: [output], attribute: [] },
  ];
}

function readTransform([multiply, add]: OnnxNode[], constants: OnnxNode[]): AffineTransform {
  return {
    scale: readConstant(constants, multiply.input[0]).values[0],
    shift: readConstant(constants, add.input[1]).values[0],
  };
}

/** Returns one convolution for `inputTransform` and the linear part of `layer`. */
function foldConvolution(
  [convolution, multiply, add]: OnnxNode[],
  inputTransform: AffineTransform,
  constants: OnnxNode[],
): OnnxNode[] {
  const { scale, shift } = readTransform([multiply, add], constants);
  const [weights, biases] = convolution.input.slice(1).map(name => readConstant(constants, name));
  const filterSize = weights.values.length / biases.values.length;
  // In place and without callbacks, because a cold start waits for millions of weights.
  for (let filterIndex = 0; filterIndex < biases.values.length; filterIndex++) {
    const filter = weights.values.subarray(
      filterIndex * filterSize,
      (filterIndex + 1) * filterSize,
    );
    let weightSum = 0;
    for (let index = 0; index < filterSize; index++) {
      weightSum += filter[index];
      filter[index] = filter[index] * inputTransform.scale * scale;
    }
    biases.values[filterIndex] =
      (biases.values[filterIndex] + inputTransform.shift * weightSum) * scale + shift;
  }
  return createConvolution(convolution, add.output[0], weights, biases.values);
}

/** Groups the operators of each backbone layer. Any other operator is a group of one. */
function groupLayers(operators: OnnxNode[]): OnnxNode[][] {
  const layers: OnnxNode[][] = [];
  for (let start = 0; start < operators.length; start += layers[layers.length - 1].length) {
    const pattern = [ACTIVATED_LAYER, LINEAR_LAYER].find(opTypes =>
      opTypes.every((opType, index) => operators[start + index]?.opType === opType),
    );
    layers.push(operators.slice(start, start + (pattern?.length ?? 1)));
  }
  return layers;
}

/** Returns equivalent nodes with the scalars of each backbone layer folded into its weights. */
export function foldLayers(nodes: OnnxNode[]): OnnxNode[] {
  const [constants, operators] = partition(nodes, node => node.opType === 'Constant');
  const layers = groupLayers(operators);
  const isActivated = (index: number) => layers[index]?.length === ACTIVATED_LAYER.length;
  const readOutputTransform = (index: number) => readTransform(layers[index].slice(-2), constants);
  const readWeightShape = (index: number) =>
    readConstant(constants, layers[index][0].input[1]).dimensions;
  // A pointwise convolution has no zero padding, so a shift of its input is a change of its bias.
  const absorbsInputTransform = (index: number) =>
    isActivated(index - 1) && isActivated(index) && readWeightShape(index).at(-1) === 1;

  const foldedNodes = layers.flatMap((layer, index) => {
    if (layer.length === 1) {
      return layer;
    }
    const inputTransform = absorbsInputTransform(index) ? readOutputTransform(index - 1) : IDENTITY;
    const convolution = foldConvolution(layer, inputTransform, constants);
    if (!isActivated(index)) {
      return convolution;
    }
    const [linearOutput] = layer[LINEAR_LAYER.length - 1].output;
    const [output] = layer[layer.length - 1].output;
    if (absorbsInputTransform(index + 1)) {
      return [...convolution, ...createHardSwish(linearOutput, output)];
    }
    const activation = `${output}/activation`;
    const [channelCount] = readWeightShape(index);
    return [
      ...convolution,
      ...createHardSwish(linearOutput, activation),
      ...createTransform(activation, output, channelCount, readOutputTransform(index)),
    ];
  });
  const usedNames = new Set(foldedNodes.flatMap(node => node.input));
  return [...constants.filter(node => usedNames.has(node.output[0])), ...foldedNodes];
}

/** Keeps only `classIndexes` on the last axis of the recognizer's output, which is the last node's. */
export function selectClasses(nodes: OnnxNode[], classIndexes: number[]): OnnxNode[] {
  const lastNode = nodes[nodes.length - 1];
  const input = ['allClasses', 'classIndexes'];
  const attribute = [{ name: 'axis', type: ATTRIBUTE_TYPES.integer, i: 2 }];
  return [
    ...nodes.slice(0, -1),
    { ...lastNode, output: [input[0]] },
    createConstant(input[1], [classIndexes.length], Int32Array.from(classIndexes)),
    { opType: 'Gather', input, output: lastNode.output, attribute },
  ];
}
