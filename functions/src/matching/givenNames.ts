import { createWordSet } from '@corklight/core/names/genericWords';

/** Common given names of the wine countries. With a surname, one usually names the producer. */
export const GIVEN_NAMES = createWordSet(`
  alain albert alexis andre anne antoine armand arnaud benoit bernard bertrand bruno catherine
  charles christian christophe claude daniel denis didier dominique emile emmanuel eric etienne
  fabien florent francis franck francois frederic georges gerard gilbert gilles guillaume guy henri
  herve hubert jacques jean jerome joseph julien laurent louis luc lucien marc marcel marie maurice
  michel nicolas olivier pascal patrice patrick paul philippe pierre raymond remi rene roger roland
  romain sebastien serge stephane sylvain thibault thierry vincent xavier yann yves
  alberto aldo alessandro andrea angelo antonio carlo claudio davide domenico elio enrico enzo
  ettore fabio filippo francesco franco giacomo gianni giorgio giovanni giulio giuseppe guido lorenzo
  luca luciano luigi marco mario massimo matteo mauro michele paolo piero pietro renato riccardo
  roberto sergio silvio stefano tommaso umberto vincenzo vittorio
  alejandro alvaro carlos diego eduardo emilio enrique fernando francisco javier joao jorge jose juan
  luis manuel miguel pablo paulo pedro rafael ramon raul ricardo rui tiago
  andreas anton bernhard ernst franz friedrich fritz georg gerhard hans heinrich helmut hermann
  johann johannes josef jurgen karl klaus kurt ludwig manfred markus matthias philipp rudolf stefan
  walter werner wolfgang
  andrew chris david george james jim john ken mark martin michael peter richard robert steve thomas
  tim tom william
`);
