import pytest
from sqlalchemy import select

from ikemori.core.database import db_session
from ikemori.energy.models import SpotPrice


def build_series(points, resolution="PT60M", curve_type="A03", sequence=1, currency="EUR"):
    tag = "classificationSequence_AttributeInstanceComponent.position"
    point_elements = "".join(
        f"<Point><position>{position}</position><price.amount>{price}</price.amount></Point>"
        for position, price in points.items()
    )
    return f"""<TimeSeries>
        <in_Domain.mRID codingScheme="A01">10YNL----------L</in_Domain.mRID>
        <currency_Unit.name>{currency}</currency_Unit.name>
        <price_Measure_Unit.name>MWH</price_Measure_Unit.name>
        <{tag}>{sequence}</{tag}><curveType>{curve_type}</curveType>
        <Period>
          <timeInterval><start>2027-06-01T22:00Z</start><end>2027-06-02T00:00Z</end></timeInterval>
          <resolution>{resolution}</resolution>{point_elements}
        </Period></TimeSeries>"""


def build_document(*series):
    namespace = "urn:iec62325.351:tc57wg16:451-3:publicationdocument:7:3"
    root = "Publication_MarketDocument"
    return f'<{root} xmlns="{namespace}"><type>A44</type>{"".join(series)}</{root}>'


def import_prices(app, document):
    return app.test_cli_runner().invoke(args=["prices", "import", "-"], input=document)


def list_prices(app):
    with app.app_context():
        return list(db_session.scalars(select(SpotPrice.eur_per_mwh).order_by(SpotPrice.starts_at)))


def test_hourly_prices_fill_quarter_hours(app):
    import_prices(app, build_document(build_series({1: 0, 2: -3.5})))

    assert list_prices(app) == [0] * 4 + [-3.5] * 4


def test_omitted_positions_of_curve_a03_repeat_previous_price(app):
    import_prices(app, build_document(build_series({1: 10, 3: 20}, resolution="PT15M")))

    assert list_prices(app) == [10, 10] + [20] * 6


def test_omitted_positions_of_curve_a01_are_unknown(app):
    import_prices(app, build_document(build_series({1: 10, 3: 20}, "PT15M", curve_type="A01")))

    assert list_prices(app) == [10, 20]


def test_second_auction_is_ignored(app):
    import_prices(app, build_document(build_series({1: 10}), build_series({1: 99}, sequence=2)))

    assert set(list_prices(app)) == {10}


def test_repeated_import_replaces_prices(app):
    import_prices(app, build_document(build_series({1: 10})))

    import_prices(app, build_document(build_series({1: 12})))

    assert list_prices(app) == [12] * 8


@pytest.mark.parametrize(
    ("document", "expected_message"),
    [
        ("price;hour", "not readable XML"),
        ("<a><Reason><text>No matching data found</text></Reason></a>", "No matching data found"),
        (build_document(), "no TimeSeries"),
        (build_document(build_series({1: 10}, currency="PLN")), "must be EUR, got 'PLN'"),
        (build_document(build_series({1: 10, 2: "1,5"})), "price.amount '1,5'"),
        (build_document(build_series({1: 10}, resolution="P1D")), "got 'P1D'"),
    ],
    ids=["notXml", "noData", "empty", "currency", "amount", "resolution"],
)
def test_unusable_file_is_refused_with_its_cause(app, document, expected_message):
    result = import_prices(app, document)

    assert expected_message in result.output
    assert (result.exit_code, list_prices(app)) == (1, [])
