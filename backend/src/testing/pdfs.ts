/** A PDF of one empty page, with a script that a viewer would run on opening it. */
export const samplePdf = (padding = 0) =>
  Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R/OpenAction<</S/JavaScript/JS(app.alert(1))>>>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
%${' '.repeat(padding)}
trailer <</Root 1 0 R>>
%%EOF
`);
