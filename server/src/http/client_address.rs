use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::ConnectInfo;
use axum::http::request::Parts;
use ipnet::IpNet;

/// One IPv6 subscriber controls a whole network of this size.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// Returns the client's IPv4 address or IPv6 /64 network.
///
/// Each proxy appends its peer to `X-Forwarded-For`, so the header is read from the right and only
/// for as long as the entry was written by a trusted proxy.
pub fn get_client_network(parts: &Parts, trusted_proxies: &[IpNet]) -> anyhow::Result<IpNet> {
    let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>().context("the request has no peer address")?;
    let headers = parts.headers.get_all("x-forwarded-for");
    let entries = headers.iter().flat_map(|value| value.as_bytes().split(|byte| *byte == b','));

    let mut address = peer.ip().to_canonical();
    for entry in entries.rev() {
        let is_trusted = trusted_proxies.iter().any(|proxy| proxy.contains(&address));
        match String::from_utf8_lossy(entry).trim().parse::<IpAddr>() {
            Ok(forwarded_address) if is_trusted => address = forwarded_address.to_canonical(),
            _ => break,
        }
    }

    Ok(match address {
        IpAddr::V4(_) => IpNet::from(address),
        IpAddr::V6(_) => IpNet::new(address, IPV6_SUBSCRIBER_PREFIX_LENGTH)?.trunc(),
    })
}
