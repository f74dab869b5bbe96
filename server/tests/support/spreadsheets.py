import json
from io import BytesIO

from openpyxl import Workbook


def post_spreadsheet(keeper, pond_id, content, options=None, **query):
    """Send `content` to the import. Text is encoded as UTF-8."""
    content = content.encode() if isinstance(content, str) else content
    data = {"file": (BytesIO(content), "log.csv")}
    if options is not None:
        data["options"] = json.dumps(options)
    return keeper.client.post(f"/ponds/{pond_id}/water-tests/import", data=data, query_string=query)


def build_xlsx(**sheets):
    """Return a workbook with one sheet of rows per keyword."""
    workbook = Workbook(write_only=True)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()
