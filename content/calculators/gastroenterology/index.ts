import type { CalculatorLoaders } from '../loaders'

export const gastroenterologyLoaders: CalculatorLoaders = {
	'child-pugh': () => require('./child-pugh/child-pugh').childPugh,
	'meld-na': () => require('./meld-na/meld-na').meldNa,
	'meld-3': () => require('./meld-3/meld-3').meld3,
	'fib-4': () => require('./fib-4/fib-4').fib4,
	apri: () => require('./apri/apri').apri,
	maddrey: () => require('./maddrey/maddrey').maddrey,
	'west-haven': () => require('./west-haven/west-haven').westHaven,
	'glasgow-blatchford': () => require('./glasgow-blatchford/glasgow-blatchford').glasgowBlatchford,
	rockall: () => require('./rockall/rockall').rockall,
	forrest: () => require('./forrest/forrest').forrest,
	bisap: () => require('./bisap/bisap').bisap,
	ranson: () => require('./ranson/ranson').ranson,
	alvarado: () => require('./alvarado/alvarado').alvarado,
	'mayo-score': () => require('./mayo-score/mayo-score').mayoScore,
	'harvey-bradshaw': () => require('./harvey-bradshaw/harvey-bradshaw').harveyBradshaw,
	'los-angeles': () => require('./los-angeles/los-angeles').losAngeles,
}
