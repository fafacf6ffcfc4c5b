import ts from 'typescript'

export interface NumberMutant {
	readonly lineNumber: number
	readonly columnNumber: number
	readonly original: string
	readonly replacement: number
	readonly mutatedSource: string
}

const COEFFICIENT_SHIFT = 0.01
const SIGNIFICANT_DIGITS = 12

const STEPPED_PROPERTIES = ['from', 'above', 'points', 'pointsIfNo', 'min', 'max']
const COMPARISONS = ['<', '<=', '>', '>=', '===', '!==', 'isAtLeast', 'isAtMost', 'isAbove', 'isBelow']
const MULTIPLICATIONS = ['*', '/', '**']

function listNodes(node: ts.Node): ts.Node[] {
	return [node, ...node.getChildren().flatMap(listNodes)]
}

function isNumericValue(node: ts.Node): node is ts.NumericLiteral {
	const isPropertyKey =
		node.parent &&
		(ts.isPropertyAssignment(node.parent) || ts.isBindingElement(node.parent)) &&
		node.parent.initializer !== node
	return ts.isNumericLiteral(node) && !isPropertyKey
}

/** Returns the operator, function name or property name that consumes `node`. */
function getConsumer({ parent }: ts.Node): string {
	if (ts.isPrefixUnaryExpression(parent) || ts.isParenthesizedExpression(parent)) return getConsumer(parent)
	if (ts.isConditionalExpression(parent)) return getConsumer(parent)
	if (ts.isBinaryExpression(parent)) return parent.operatorToken.getText()
	if (ts.isCallExpression(parent)) return parent.expression.getText()
	return ts.isPropertyAssignment(parent) ? parent.name.getText() : ''
}

/** A literal that initializes a constant is used wherever that constant is. */
function listUsages(literal: ts.NumericLiteral, nodes: readonly ts.Node[]): ts.Node[] {
	const { parent } = literal
	if (!ts.isVariableDeclaration(parent)) return [literal]
	return nodes.filter((node) => ts.isIdentifier(node) && node.text === parent.name.getText())
}

/** Returns 1 % of a coefficient, and one unit of the last digit of any other literal. */
function getShift(literal: ts.NumericLiteral, nodes: readonly ts.Node[]): number {
	const value = Number(literal.text)
	const consumers = listUsages(literal, nodes).map(getConsumer)
	const isConsumedBy = (names: string[]): boolean => consumers.some((consumer) => names.includes(consumer))
	const isStepped = isConsumedBy(STEPPED_PROPERTIES) || isConsumedBy(COMPARISONS)
	const isCoefficient = !isStepped && (isConsumedBy(MULTIPLICATIONS) || !Number.isInteger(value))
	if (isCoefficient && value !== 0) return value * COEFFICIENT_SHIFT

	const [, fractionDigits = ''] = literal.getText().split('.')
	return 10 ** -fractionDigits.length
}

/** Returns two mutants for each numeric literal of `source`: one shifted down and one shifted up. */
export function createNumberMutants(source: string): NumberMutant[] {
	const sourceFile = ts.createSourceFile('source.ts', source, ts.ScriptTarget.Latest, true)
	const nodes = listNodes(sourceFile)

	return nodes.filter(isNumericValue).flatMap((literal) => {
		const shift = getShift(literal, nodes)
		const { line, character } = sourceFile.getLineAndCharacterOfPosition(literal.getStart())
		return [-shift, shift].map((signedShift) => {
			const replacement = Number((Number(literal.text) + signedShift).toPrecision(SIGNIFICANT_DIGITS))
			return {
				lineNumber: line + 1,
				columnNumber: character + 1,
				original: literal.getText(),
				replacement,
				mutatedSource: `${source.slice(0, literal.getStart())}(${replacement})${source.slice(literal.end)}`,
			}
		})
	})
}
