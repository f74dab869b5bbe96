import pytest

from tests.support.market import add_listing, open_thread


@pytest.fixture
def seller(create_keeper):
    return create_keeper(display_name="Garden Koi")


@pytest.fixture
def buyer(create_keeper):
    return create_keeper(display_name="Canal Koi")


@pytest.fixture
def listing_id(seller):
    return add_listing(seller)


@pytest.fixture
def thread_id(buyer, listing_id):
    return open_thread(buyer, listing_id)
