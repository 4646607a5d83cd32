from concurrent.futures import ThreadPoolExecutor


def run_concurrently(send_request, arguments):
    """Calls send_request in one thread per argument. Returns the results in order."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(send_request, arguments))


def collect_status_codes(send_request, arguments):
    return [response.status_code for response in run_concurrently(send_request, arguments)]
