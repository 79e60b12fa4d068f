import * as pdfMarks from '../server/src/platform/pdf/toothChart/markShapes';
import * as pdfTeeth from '../server/src/platform/pdf/toothChart/toothShapes';
import * as appMarks from '../src/components/Tooth/markShapes';
import * as appTeeth from '../src/components/Tooth/toothShapes';
import { enumValues } from '../src/services/api/generatedConstraints';

const marks = enumValues.ToothMarkType.flatMap(type =>
  ['existing', 'planned', 'done'].flatMap(state =>
    [[], enumValues.ToothSurface].map(surfaces => ({ type, state, surfaces })),
  ),
);

describe("a PDF's tooth chart", () => {
  it("has the app's tooth shapes", () => {
    expect({ ...pdfTeeth }).toEqual({ ...appTeeth });
  });

  it.each(Object.keys(appTeeth.TOOTH_SHAPES))(
    "has the app's mark shapes on the %s",
    kind => {
      expect(marks.map(mark => pdfMarks.getMarkShape(kind, mark))).toEqual(
        marks.map(mark => appMarks.getMarkShape(kind, mark)),
      );
    },
  );

  it('draws a tooth as absent for the same marks as the app', () => {
    expect(marks.filter(mark => pdfMarks.isToothAbsent([mark]))).toEqual(
      marks.filter(mark => appMarks.isToothAbsent([mark])),
    );
  });
});
