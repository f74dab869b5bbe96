import { buildKoi } from '@/testing/records';
import { buildFamilyTree, listParentCandidates } from './familyTree';

function listNames(root, others = []) {
  return buildFamilyTree(root, [root, ...others]).branches.map(
    ({ parent, grandparents }) =>
      [parent, ...grandparents].map(({ relative }) => relative?.name ?? null)
  );
}

function buildAncestor(name, motherLineageId = null) {
  return {
    lineageId: name,
    name,
    variety: 'showa',
    motherLineageId,
    fatherLineageId: null,
  };
}

const transferred = buildKoi({
  externalMother: { name: 'Sumi', variety: 'showa', lineageId: 'Sumi' },
  ancestors: [buildAncestor('Sumi', 'Beni'), buildAncestor('Beni')],
});

test('own and external parents fill three generations', () => {
  const grandfather = buildKoi({ name: 'Taro' });
  const mother = buildKoi({ name: 'Hana', fatherId: grandfather.id });
  const root = buildKoi({
    motherId: mother.id,
    externalFather: { name: 'Riku' },
  });

  expect(listNames(root, [mother, grandfather])).toEqual([
    ['Hana', null, 'Taro'],
    ['Riku', null, null],
  ]);
});

test('a transferred koi takes its grandparents from its snapshot', () => {
  expect(listNames(transferred)[0]).toEqual(['Sumi', 'Beni', null]);
});

test('a snapshot parent that the keeper also owns resolves to that record', () => {
  const mother = buildKoi({ lineageId: 'Sumi' });

  const tree = buildFamilyTree(transferred, [transferred, mother]);

  expect(tree.branches[0].parent.relative.koi).toBe(mother);
});

test('offspring are found by id and by lineage', () => {
  const mother = buildKoi({ lineageId: 'Sumi' });
  const bred = buildKoi({ motherId: mother.id });

  const tree = buildFamilyTree(mother, [mother, bred, transferred, buildKoi()]);

  expect(tree.offspring).toEqual([bred, transferred]);
});

test.each([
  [buildKoi(), 1],
  [buildKoi({ externalFather: { name: 'Riku' } }), 2],
  [transferred, 3],
])('generations are counted (%#)', (root, expected) => {
  expect(buildFamilyTree(root, [root]).generationCount).toBe(expected);
});

test('candidates for mother exclude males and the koi itself', () => {
  const [root, female, male, unsexed] = ['f', 'f', 'm', 'unknown'].map((sex) =>
    buildKoi({ sex })
  );

  expect(
    listParentCandidates(root, 'mother', [root, female, male, unsexed])
  ).toEqual([female, unsexed]);
});
