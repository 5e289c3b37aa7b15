import { partition } from 'lodash';
import {
  ATTRIBUTE_TYPES,
  createConstant,
  readConstant,
  type FloatTensor,
  type OnnxNode,
} from './onnxModel';

/**
 * A backbone layer as exported: y = a × conv(x) + b, then c × hardSwish(y) + d, with scalars a to d.
 * Each operator is a pass over the whole tensor, and ONNX Runtime fuses none of them.
 */
const LINEAR_LAYER = ['Conv', 'Mul', 'Add'];
const ACTIVATED_LAYER = [...LINEAR_LAYER, 'Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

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

/** A depthwise convolution, unlike Add, keeps ONNX Runtime's blocked memory layout. */
function createShift(input: string, output: string, channelCount: number, shift: number) {
  const attribute = [{ name: 'group', type: ATTRIBUTE_TYPES.integer, i: channelCount }];
  const ones = new Float32Array(channelCount).fill(1);
  const weights = { dimensions: [channelCount, 1, 1, 1], values: ones };
  const biases = new Float32Array(channelCount).fill(shift);
  return createConvolution({ input: [input], attribute }, output, weights, biases);
}

/** With z = c × y from the convolution itself, the output is z × hardSigmoid(z / c) + d. */
function foldLayer(layer: OnnxNode[], constants: OnnxNode[]): OnnxNode[] {
  const readScalar = (index: number) => {
    const [name] = layer[index].input.filter(input => input !== layer[index - 1].output[0]);
    return readConstant(constants, name).values[0];
  };
  const isActivated = layer.length === ACTIVATED_LAYER.length;
  const [innerScale, innerShift] = [readScalar(1), readScalar(2)];
  const [outerScale, outerShift] = isActivated ? [readScalar(7), readScalar(8)] : [1, 0];
  const [weights, biases] = layer[0].input.slice(1).map(name => readConstant(constants, name));
  const [linearOutput] = layer[2].output;
  const convolution = createConvolution(
    layer[0],
    linearOutput,
    { ...weights, values: weights.values.map(weight => weight * innerScale * outerScale) },
    biases.values.map(bias => (bias * innerScale + innerShift) * outerScale),
  );
  if (!isActivated) {
    return convolution;
  }

  const [output] = layer[layer.length - 1].output;
  const [gate, product] = [`${output}/gate`, `${output}/product`];
  const slope = { name: 'alpha', type: ATTRIBUTE_TYPES.float, f: 1 / (6 * outerScale) };
  return [
    ...convolution,
    { opType: 'HardSigmoid', input: [linearOutput], output: [gate], attribute: [slope] },
    { opType: 'Mul', input: [linearOutput, gate], output: [product], attribute: [] },
    ...createShift(product, output, biases.values.length, outerShift),
  ];
}

/** Returns equivalent nodes with the scalars of each backbone layer folded into its weights. */
export function foldLayers(nodes: OnnxNode[]): OnnxNode[] {
  const [constants, operators] = partition(nodes, node => node.opType === 'Constant');
  const foldedNodes: OnnxNode[] = [];
  while (operators.length > 0) {
    const pattern = [ACTIVATED_LAYER, LINEAR_LAYER].find(opTypes =>
      opTypes.every((opType, index) => operators[index]?.opType === opType),
    );
    const layer = operators.splice(0, pattern?.length ?? 1);
    foldedNodes.push(...(pattern ? foldLayer(layer, constants) : layer));
  }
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
