from ikemori.core.api import create_public_blueprint
from ikemori.vets import cities, service
from ikemori.vets.schemas import (
    CitySearchQuery,
    CitySearchResponse,
    VetSearchQuery,
    VetSearchResponse,
)

blueprint = create_public_blueprint("vets", __name__)


@blueprint.get("/vets", responses={200: VetSearchResponse})
def search_vets(query: VetSearchQuery) -> VetSearchResponse:
    """List the 50 nearest vets within `km`, nearest first."""
    return service.search_vets(query.lat, query.lng, query.km)


@blueprint.get("/cities", responses={200: CitySearchResponse})
def search_cities(query: CitySearchQuery) -> CitySearchResponse:
    """Find cities by the start of any of their names, ignoring case and accents."""
    return CitySearchResponse(cities=cities.search_cities(query.name, query.language))
